import { colors } from '../../constants/theme';

export const paint = {
    water: '#BFDDF2',
    river: '#9CC8E8',
    land: '#EEF1E4',
    county: '#DADFCB',
    state: '#A9B29C',
    country: '#87917F',
    stateLetters: '#C3CAB3',
    forestName: '#2F6B3C',
    circle: colors.primary,
    circleFill: 'rgba(0, 102, 229, 0.06)',
};
