export const roadReducers = {};
