// UNIMPLEMENTED
export type PaymentProcessor = object;
