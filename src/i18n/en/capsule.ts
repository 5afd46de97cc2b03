export const capsule = {};
