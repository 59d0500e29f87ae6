import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function saveCalendarFile(name, contents) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(contents);
    await shareAsync(file.uri, { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' });
}
