// A browser that buzzes on every tap feels broken.
export const tapFeedback = () => {};

export const successFeedback = () => {};
