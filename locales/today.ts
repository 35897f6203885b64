import { area } from './area';

export const today = area(
  {
    pastTitle: 'Earlier',
    movement: 'Bowel movement',
    movementHint: 'Tap to log',
    movementHintPast: 'Tap to add',
    logMovement: 'Log a bowel movement now: type {{type}}, {{name}}',
    addMovement: 'Add a bowel movement: type {{type}}, {{name}}',
    wellBeing: 'Well-being',
    wellBeingHint: 'How do you feel?',
    mass: 'Lump in your tummy?',
    entries: 'Entries',
    movementCount_one: '{{count}} bowel movement',
    movementCount_other: '{{count}} bowel movements',
    empty: 'No entries yet. Tap a picture above, or + for pain, weight and notes.',
    editHint: 'Opens the entry to edit or delete it',
    view: 'View',
    add: 'Add an entry',
    addTo: 'Add to {{day}}',
    addToToday: 'Add to today',
    movementLogged: 'Type {{type}} logged',
    saved: '{{what}} saved',
    deleted: '{{what}} deleted',
    undoRefused: 'Not undone: there is a newer value, and it has been kept.',
  },
  { mass: 'Lump in your belly?' },
);
