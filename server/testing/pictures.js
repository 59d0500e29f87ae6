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

/** As a phone held upright stores it: lying on its side, with a tag that says so, and GPS. Upright, red is on top. */
export async function sidewaysPicture() {
    return sharp(await plainPicture('blue', 2400, 1200))
        .composite([{ input: await plainPicture('red', 1200, 1200), left: 0, top: 0 }])
        .withMetadata({ orientation: 6 })
        .withExifMerge({
            IFD0: { Make: 'Trailcam' },
            IFD3: {
                GPSLatitudeRef: 'N',
                GPSLatitude: '40/1 2/1 15/1',
                GPSLongitudeRef: 'W',
                GPSLongitude: '107/1 54/1 47/1',
            },
        })
        .jpeg()
        .toBuffer();
}
