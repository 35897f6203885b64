import { area } from './area';

/** Each page is a title and a list of sections, so the screens and the PDF can share them. */
export const info = area(
  {
    help: {
      title: 'When to get help',
      // These follow the phone's region, whichever wording is chosen.
      contacts: {
        GB: { emergency: '999 or go to A&E', sameDay: 'your IBD team, your GP or 111' },
        US: {
          emergency: '911 or go to the emergency room',
          sameDay: 'your IBD team, your doctor or urgent care',
        },
        elsewhere: {
          emergency: 'your local emergency number or go to an emergency department',
          sameDay: 'your IBD team or your doctor',
        },
      },
      sections: {
        emergency: {
          heading: 'Get emergency care now',
          body: 'Call {{emergency}} if you have:\n• heavy bleeding, or bleeding that will not stop\n• large clots of blood',
        },
        sameDay: {
          heading: 'Get advice today',
          body: 'Call {{sameDay}} if you have:\n• severe pain\n• a fever\n• vomiting\n• black or bloody stools\n• a painful red eye',
        },
        team: {
          heading: 'Contact your IBD team',
          body: 'Tell them if you notice:\n• more stools than usual\n• waking at night to go\n• a lump\n• weight loss that you cannot explain',
        },
        limits: {
          heading: 'A low score is not an all-clear',
          body: 'The HBI misses things. Severe pain with an abscess can still score as remission, so go by how you are and not by the number.\n\nThis page draws on public advice from the NHS and Crohn’s & Colitis UK. It gives no treatment advice and has not been clinically reviewed.',
        },
      },
    },
    scales: {
      title: 'About the scales',
      sections: {
        hbi: {
          heading: 'Harvey-Bradshaw Index (HBI)',
          body: 'One score for each day, the sum of five parts:\n• well-being, from 0 (very well) to 4 (terrible)\n• abdominal pain, from 0 (none) to 3 (severe)\n• 1 for each liquid stool\n• abdominal mass, from 0 (none) to 3 (definite and tender)\n• 1 for each of eight complications\n\nUnder 5 is remission, 5 to 7 is mild, 8 to 16 is moderate, and 17 or more is severe. A day has a total only when well-being and mass are both recorded.\n\nPain or stools that were not logged count as 0, and the day is marked to say so. Complications that were not answered count as 0 too, and show as a dash. A day is also marked if a change of time zone moved some of its points to another day.',
        },
        bristol: {
          heading: 'Bristol Stool Scale',
          body: 'Seven types, from 1 (hard pellets) to 7 (watery). Types 1 and 2 are hard, 3 to 5 are formed, and 6 and 7 are loose. Counting types 6 and 7 as liquid stools is this app’s convention.',
        },
        pain: {
          heading: 'Pain',
          body: 'Rated from 0 to 10. The day’s highest rating gives the HBI’s pain points: 0 gives 0, 1 to 3 give 1, 4 to 6 give 2, and 7 to 10 give 3. This mapping is this app’s convention.',
        },
        limits: {
          heading: 'Limits',
          body: 'The score is self-reported, abdominal mass included. It is an indicator of disease activity, not a diagnosis: symptoms do not measure inflammation. The stool count may not apply with a stoma.',
        },
        sources: {
          heading: 'Sources',
          body: 'The index is by Harvey and Bradshaw (1980). The stool scale is by Lewis and Heaton (1997).',
        },
      },
    },
    privacy: {
      title: 'Privacy',
      sections: {
        device: {
          heading: 'Everything stays on this device',
          body: 'There is no account, no tracking and no server. Nothing leaves this device unless you share a report, an export or a backup file yourself. Anyone who has such a file can read it.',
        },
        backup: {
          heading: 'No cloud backup',
          body: 'Your phone’s own backup would send the diary off the device, so the diary is left out of it. To move to a new phone, or in case you lose this one, make a backup file in Settings and keep it somewhere safe.',
        },
        health: {
          heading: 'Health',
          body: 'If you connect Apple Health or Health Connect, only weight is shared. Connecting switches reading on, and weights are read only when you tap Import from Health. Writing stays off until you switch it on. The diary uses those weights for your own charts and reports alone.',
        },
        reminders: {
          heading: 'Reminders',
          body: 'Reminders are set on the phone itself, and their text names no illness.',
        },
      },
    },
  },
  {
    help: {
      contacts: {
        GB: {
          emergency: '999 or go to the emergency room',
          sameDay: 'your IBD team, your doctor or 111',
        },
      },
    },
  },
);
