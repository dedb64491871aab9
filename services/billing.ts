export type Tier = 'free' | 'subscribed';

/** The app stores' billing. `purchase` and `restore` give the tier afterwards, or reject with the reason. */
export interface Billing {
  getStatus(): Promise<Tier>;
  purchase(): Promise<Tier>;
  restore(): Promise<Tier>;
}

/** For a build that no store sells. */
export const billing: Billing = {
  getStatus: async () => 'free',
  purchase: async () => {
    throw new Error('This version of Game Night has no store to subscribe in. You have not been charged.');
  },
  restore: async () => 'free',
};
