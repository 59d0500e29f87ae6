export const CATEGORIES = [
    'guide',
    'taxidermy',
    'blood_tracking',
    'butcher',
    'drone_recovery',
    'bush_pilot',
    'camp_drop',
    'pack_out',
    'coaching',
    'tag_purchasing',
    'international_guide',
    'other',
];

const CALLED_DURING_THE_BLOCK = ['blood_tracking', 'drone_recovery', 'pack_out', 'butcher', 'taxidermy'];

export const defaultBookableUntil = (category) => (CALLED_DURING_THE_BLOCK.includes(category) ? 'end' : 'start');
