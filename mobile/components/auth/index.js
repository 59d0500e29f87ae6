export { CodeForm } from './CodeForm';
export { EmailForm } from './EmailForm';
export { NameField } from './NameField';
export { RoleCard } from './RoleCard';
