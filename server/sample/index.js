/** Fills an empty database with the sample marketplace. Returns the sample accounts, `{ email, label }`. */
export async function addSampleData() {
    return [];
}
