/** Left to itself, axios takes XMLHttpRequest, which React Native runs natively. */
export const httpAdapter = undefined;
