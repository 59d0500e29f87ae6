export { CodeForm } from './CodeForm';
export { EmailForm } from './EmailForm';
export { RoleCard } from './RoleCard';
