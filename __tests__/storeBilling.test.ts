import { createFakeBilling } from '../dev/billing.fake';
import { createStoreBilling } from '../src/services/billing/storeBilling';
import type { NativePurchase, Spec } from '../src/specs/NativeStoreBilling';

const ACCOUNT_ID = '7b0c1f52-3d5e-4a7b-9c11-2f6e8d4a90b3';
const PURCHASE: NativePurchase = { store: 'google', proof: 'token-1' };
const MONTHLY = { id: 'pro_monthly', displayPrice: '3,99 €' };
const YEARLY = { id: 'pro_yearly', displayPrice: '29,99 €' };

const rejectWithCode = (code?: string) => () =>
  Promise.reject(Object.assign(new Error(`Store error ${code}`), { code }));

function createStore(overrides: Partial<Spec> = {}) {
  const listeners = new Set<(purchase: NativePurchase) => void>();
  const nativeModule = {
    getProducts: async () => [YEARLY, MONTHLY],
    purchase: jest.fn(async () => PURCHASE),
    getPurchases: async () => [PURCHASE],
    syncPurchases: jest.fn(async () => {}),
    finishPurchase: jest.fn(async () => {}),
    openSubscriptionSettings: jest.fn(async () => {}),
    observePurchases: () => {},
    onPurchaseCompleted: (listener: (purchase: NativePurchase) => void) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    ...overrides,
  } as Spec;
  return {
    nativeModule,
    billing: createStoreBilling(nativeModule),
    emitPurchase: () => listeners.forEach(listener => listener(PURCHASE)),
  };
}

describe('getPlans', () => {
  it("lists monthly before yearly, at the store's prices", async () => {
    const { billing } = createStore();

    expect(await billing.getPlans()).toEqual([MONTHLY, YEARLY]);
  });

  it('omits a plan that the store does not offer', async () => {
    const { billing } = createStore({ getProducts: async () => [YEARLY] });

    expect(await billing.getPlans()).toEqual([YEARLY]);
  });

  it('rejects when the store offers no plan', async () => {
    const { billing } = createStore({ getProducts: async () => [] });

    await expect(billing.getPlans()).rejects.toThrow('pro_monthly');
  });
});

describe('purchase', () => {
  it('binds the purchase to the billing account and returns its proof', async () => {
    const { billing, nativeModule } = createStore();

    const result = await billing.purchase('pro_yearly', ACCOUNT_ID);

    expect(result).toEqual({ status: 'success', purchase: PURCHASE });
    expect(nativeModule.purchase).toHaveBeenCalledWith(
      'pro_yearly',
      ACCOUNT_ID,
    );
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['offline', 'offline'],
    ['failed', 'failed'],
    ['EUNSPECIFIED', 'failed'],
    [undefined, 'failed'],
  ])('reports the error code %s as %s', async (code, status) => {
    const { billing } = createStore({ purchase: rejectWithCode(code) });

    expect(await billing.purchase('pro_monthly', ACCOUNT_ID)).toEqual({
      status,
    });
  });

  it('stays unfinished until finish is called', async () => {
    const { billing, nativeModule } = createStore();

    await billing.purchase('pro_monthly', ACCOUNT_ID);
    expect(nativeModule.finishPurchase).not.toHaveBeenCalled();

    await billing.finish(PURCHASE);
    expect(nativeModule.finishPurchase).toHaveBeenCalledWith(PURCHASE.proof);
  });
});

describe('restore', () => {
  it('returns the purchases that the synchronization finds', async () => {
    let purchases: NativePurchase[] = [];
    const { billing } = createStore({
      syncPurchases: async () => {
        purchases = await Promise.resolve([PURCHASE]);
      },
      getPurchases: async () => purchases,
    });

    expect(await billing.restore()).toEqual([PURCHASE]);
  });

  it("returns the device's purchases after a dismissed sign-in prompt", async () => {
    const { billing } = createStore({
      syncPurchases: rejectWithCode('cancelled'),
    });

    expect(await billing.restore()).toEqual([PURCHASE]);
  });

  it('rejects when the store is unreachable', async () => {
    const { billing } = createStore({
      syncPurchases: rejectWithCode('offline'),
    });

    await expect(billing.restore()).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('entitlement', () => {
  it('returns the purchases without a sign-in prompt', async () => {
    const { billing, nativeModule } = createStore();

    expect(await billing.entitlement()).toEqual([PURCHASE]);
    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('subscribe', () => {
  it('reports a purchase that was unfinished at launch', () => {
    const store = createStore({ observePurchases: () => store.emitPurchase() });
    const listener = jest.fn();

    store.billing.subscribe(listener);

    expect(listener.mock.calls).toEqual([[PURCHASE]]);
  });

  it('reports later purchases until the listener unsubscribes', () => {
    const { billing, emitPurchase } = createStore();
    const listener = jest.fn();
    const unsubscribe = billing.subscribe(listener);

    emitPurchase();
    unsubscribe();
    emitPurchase();

    expect(listener.mock.calls).toEqual([[PURCHASE]]);
  });
});

describe('manageSubscription', () => {
  it("opens the store's subscription settings", async () => {
    const { billing, nativeModule } = createStore();

    await billing.manageSubscription();

    expect(nativeModule.openSubscriptionSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the fake store', () => {
  it('keeps only the latest plan of an account, in the proof format of the fake verifier', async () => {
    const billing = createFakeBilling(() => 'success');

    await billing.purchase('pro_monthly', ACCOUNT_ID);
    await billing.purchase('pro_yearly', ACCOUNT_ID);

    expect(await billing.restore()).toEqual([
      {
        store: 'apple',
        proof: expect.stringMatching(`^fake:pro_yearly:${ACCOUNT_ID}:\\d{13}$`),
      },
    ]);
  });

  it.each(['cancelled', 'pending', 'failed', 'offline'] as const)(
    'records no purchase for the outcome %s',
    async status => {
      const billing = createFakeBilling(() => status);

      expect(await billing.purchase('pro_monthly', ACCOUNT_ID)).toEqual({
        status,
      });
      expect(await billing.entitlement()).toEqual([]);
    },
  );
});
