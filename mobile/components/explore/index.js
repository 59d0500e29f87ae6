export { ResultList } from './ResultList';
export { ResultMap } from './ResultMap';
