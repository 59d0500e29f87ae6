import { deleteAccount } from './deleteAccount.js';
import { previewDeletion } from './preview.js';

export function routes(app, ctx) {
    app.get('/me/deletion', { schema: { summary: 'What deleting the account would do' } }, ({ user }) =>
        previewDeletion(ctx, user),
    );

    app.delete('/me', { schema: { summary: 'Delete the account' } }, async ({ user }, reply) => {
        await deleteAccount(ctx, user);
        return reply.code(204).send();
    });
}
