import sharp from 'sharp';

/** A JPEG of one colour. */
export const plainPicture = (background = 'green', width = 120, height = 80) =>
    sharp({ create: { width, height, channels: 3, background } })
        .jpeg()
        .toBuffer();

/** The body of `POST /photos`. */
export function photoForm(bytes, { field = 'photo', name = 'photo.jpg' } = {}) {
    const form = new FormData();
    form.set(field, new Blob([bytes], { type: 'image/jpeg' }), name);
    return form;
}

/** Uploads a picture as `client`, and gives its address. */
export async function uploadPhoto(client, bytes) {
    const { url } = await client.post('/photos', photoForm(bytes ?? (await plainPicture())));
    return url;
}
