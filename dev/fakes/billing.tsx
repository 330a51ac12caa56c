import type { Billing } from '@/platform/interfaces/billing';

export const fakeBilling: Billing = {};

export const billingControls = {};

export function BillingMenu() {
  return null;
}
