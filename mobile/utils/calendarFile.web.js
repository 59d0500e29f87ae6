export function saveCalendarFile(name, contents) {
    const href = `data:text/calendar;charset=utf-8,${encodeURIComponent(contents)}`;
    Object.assign(document.createElement('a'), { href, download: name }).click();
}
