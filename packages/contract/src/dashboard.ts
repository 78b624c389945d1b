import { z } from 'zod';
import { idSchema } from './common.ts';

const salesSchema = z.object({ revenueMinor: z.int(), orderCount: z.int() });
export type Sales = z.infer<typeof salesSchema>;

const lowStockSchema = z.object({
  productId: idSchema,
  variantId: idSchema,
  name: z.string(),
  size: z.string(),
  stock: z.int(),
  coverKey: z.string().nullable(),
});
export type LowStock = z.infer<typeof lowStockSchema>;

/**
 * `GET /dashboard`. Revenue is `itemsMinor`, by the shop's day of payment, without rejected and
 * cancelled orders.
 */
export const dashboardSchema = z.object({
  today: salesSchema,
  last30Days: salesSchema,
  /** Each of those days, ending with today. */
  daily: z.array(salesSchema.extend({ date: z.iso.date() })),
  /** The sizes with the fewest units first; `lowStockCount` counts those past the list's end too. */
  lowStock: z.array(lowStockSchema),
  lowStockCount: z.int(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
