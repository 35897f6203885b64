import { area } from './area';

/** Each page is a title and a list of sections, so the screens and the PDF can share them. */
export const info = area(
  {
    help: {
      title: 'When to get help',
      // These follow the phone's region, whichever wording is chosen.
      contacts: {
        GB: {
          country: 'UK',
          emergency: '999 or go to A&E',
          sameDay: 'your IBD team, your GP or 111',
        },
        US: {
          country: 'US',
          emergency: '911 or go to the emergency room',
          sameDay: 'your IBD team, your doctor or urgent care',
        },
        elsewhere: {
          emergency: 'your local emergency number or go to an emergency department',
          sameDay: 'your IBD team or your doctor',
        },
      },
      dial: 'Call {{number}} ({{country}})',
      cannotDial: 'This device cannot make calls. Dial {{number}} on a phone.',
      sections: {
        emergency: {
          heading: 'Get emergency care now',
          body: 'Call {{emergency}} for any of these:\n• severe tummy pain (7 or more out of 10), or pain that started very suddenly\n• a swollen tummy, with no wind or stool passing\n• vomiting blood, or what looks like coffee grounds\n• bleeding that is heavy or will not stop, or large clots\n• collapsing',
        },
        sameDay: {
          heading: 'Get advice today',
          body: 'Call {{sameDay}} for any of these:\n• a fever of 38 °C (100.4 °F) or more\n• vomiting\n• blood in your stools, or black stools\n• passing very little urine\n• a tender lump in your tummy\n• an abscess\n• a new fistula\n• an inflamed eye (uveitis), or a painful one',
        },
        team: {
          heading: 'Tell your IBD team',
          body: 'Let them know if you notice:\n• more stools than usual\n• waking at night to go\n• a lump\n• weight loss that you cannot explain',
        },
        limits: {
          heading: 'A low score is not an all-clear',
          body: 'The HBI misses things. Severe pain with an abscess can total 4, and a blocked bowel less, so go by how you are and not by the number.\n\nThis page draws on public advice from the NHS and Crohn’s & Colitis UK. It gives no treatment advice and has not been clinically reviewed.',
        },
      },
    },
    scales: {
      title: 'About the scales',
      sections: {
        hbi: {
          heading: 'Harvey-Bradshaw Index (HBI)',
          body: 'One score for each day, the sum of five parts:\n• well-being, from 0 (very well) to 4 (terrible)\n• abdominal pain, from 0 (none) to 3 (severe)\n• 1 for each liquid stool\n• abdominal mass, from 0 (none) to 3 (definite and tender)\n• 1 for each of eight complications\n\nUnder 5 is remission, 5 to 7 is mild, 8 to 16 is moderate, and 17 or more is severe. A day has a total only when well-being and mass are both recorded.\n\nA part that was not recorded counts as 0. A score may be too low if a part is missing, if its day is not over, or if a change of time zone moved some of its points. Such a total under 5, or one with a warning sign, is called a low score and not remission.',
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
      sections: {
        emergency: {
          body: 'Call {{emergency}} for any of these:\n• severe belly pain (7 or more out of 10), or pain that started very suddenly\n• a swollen belly, with no gas or stool passing\n• vomiting blood, or what looks like coffee grounds\n• bleeding that is heavy or will not stop, or large clots\n• collapsing',
        },
        sameDay: {
          body: 'Call {{sameDay}} for any of these:\n• a fever of 100.4 °F (38 °C) or more\n• vomiting\n• blood in your stools, or black stools\n• passing very little urine\n• a tender lump in your belly\n• an abscess\n• a new fistula\n• an inflamed eye (uveitis), or a painful one',
        },
      },
    },
  },
);
