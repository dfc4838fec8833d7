export const together = { title: '함께 치기' };

export const togetherRefusals = {};
