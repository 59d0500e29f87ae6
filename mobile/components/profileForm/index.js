export { AreaFields, BasicsFields, StoryFields } from './ProfileFields';
export { PROFILE_SECTIONS, useProfileForm } from './useProfileForm';
