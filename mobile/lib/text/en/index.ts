import { account } from './account';
import { addresses } from './addresses';
import { cart } from './cart';
import { catalog } from './catalog';
import { common } from './common';
import { dashboard } from './dashboard';
import { entry } from './entry';
import { imports } from './imports';
import { map } from './map';
import { money } from './money';
import { network } from './network';
import { orders } from './orders';
import { partner } from './partner';
import { products } from './products';
import { stock } from './stock';

export const en = {
  account,
  addresses,
  cart,
  catalog,
  common,
  dashboard,
  entry,
  imports,
  map,
  money,
  network,
  orders,
  partner,
  products,
  stock,
} as const;
