import { useSession } from '../../stores/session';
import { onDemand } from './onDemand';
import { SignedIn } from './SignedIn';

const SignIn = onDemand(() => import('../auth/SignIn'));
const Welcome = onDemand(() => import('../auth/Welcome'));

/** Signing in happens outside the navigator, so the address that the app was opened with is still there afterwards. */
export function Gate() {
    const user = useSession((session) => session.user);
    if (!user) return <SignIn />;
    if (user.roles.length === 0) return <Welcome />;
    return <SignedIn key={user.id} />;
}
