/** The largest page of ledger lines. */
export const LINES_AT_ONCE = 200;

export const SALES_FIGURES = ['grossCents', 'refundCents', 'feeCents', 'netCents'];

export const monthOf = (year, number) => `${year}-${String(number).padStart(2, '0')}`;

export const totalOf = (rows) =>
    Object.fromEntries(SALES_FIGURES.map((figure) => [figure, rows.reduce((sum, row) => sum + row[figure], 0)]));

/** Adds rows of figures up into the twelve months of a year. */
export const byMonth = (year, rows) =>
    Array.from({ length: 12 }, (_, index) => {
        const month = monthOf(year, index + 1);
        return { month, ...totalOf(rows.filter((row) => row.month === month)) };
    });

export const figuresOfLine = ({ month, amountCents, feeCents, netCents }) => ({
    month,
    grossCents: Math.max(amountCents, 0),
    refundCents: Math.max(-amountCents, 0),
    feeCents,
    netCents,
});
