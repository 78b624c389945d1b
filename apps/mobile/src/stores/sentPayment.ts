import { createUserStore } from './userData';

/** The last payment that SafePay's page called complete. Its webhook may still be on its way. */
export const useSentPayment = createUserStore<{ ref?: string }>('sent-payment', {});
