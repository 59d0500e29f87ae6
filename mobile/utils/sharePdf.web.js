let frame;

/** Opens the browser's print dialog, which saves a PDF. The frame stays, since some browsers print after returning. */
export async function sharePdf(html, title) {
    frame?.remove();
    frame = Object.assign(document.createElement('iframe'), { title, srcdoc: html, tabIndex: -1 });
    Object.assign(frame.style, { position: 'fixed', width: 0, height: 0, border: 0 });
    frame.setAttribute('aria-hidden', 'true');
    await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
    });
    frame.contentWindow.print();
}
