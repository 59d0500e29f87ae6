import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export async function sharePdf(html, title) {
    const { uri } = await printToFileAsync({ html, margins: MARGINS });
    const named = new File(Paths.cache, `${title}.pdf`);
    if (named.exists) named.delete();
    await new File(uri).move(named);
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}
