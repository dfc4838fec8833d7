export const wallet = { title: '지갑' };

export const walletRefusals = {};
