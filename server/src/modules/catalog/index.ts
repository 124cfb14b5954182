export { insertProducts, updateProducts } from './product-writes';
export { mountCatalog } from './routes';
