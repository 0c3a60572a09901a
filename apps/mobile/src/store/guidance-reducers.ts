export const guidanceReducers = {};
