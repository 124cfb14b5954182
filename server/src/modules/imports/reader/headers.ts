import type { ImportField } from '@marketplace/contract';

const list = (names: string): string[] => names.split(',').map((name) => name.trim());

/**
 * The headers that stand for each field, best first. Case, accents, spaces and a part in brackets
 * do not count, and * stands for the name of a place. A field takes its column before those below.
 */
export const fieldHeaders: Record<ImportField, string[]> = {
  id: list('ID, Product ID'),
  name: list(`Title, Name, Product name, Item name, Product title, Product, Item, Products, Items,
    Article, Artikel, Artikelname, Bezeichnung, Produkt, Nom, Produit, Désignation, Nombre,
    Producto, Nome, Produto, Prodotto, Naam, Item description, Product description, Description`),
  sku: list(`Variant SKU, SKU, SKU code, SKU number, Product SKU, Item SKU, Item code, Product code,
    Stock code, Item number, Item no, Article number, Part number, Code, Reference, Ref,
    Artikelnummer, Referencia, Código`),
  barcode: list(`Variant Barcode, Barcode, GTIN UPC EAN or ISBN, GTIN, EAN, EAN-13, UPC, EAN/UPC,
    UPC/EAN, ISBN, Code-barres, Código de barras`),
  price: list(`Variant Price, Regular price, Price, Selling price, Sell price, Retail price,
    Unit price, Price each, Sales price, Default price, Retail, Preis, Verkaufspreis, Prix, Precio,
    Preço, Prezzo, Prijs, Sale price`),
  salePrice: list('Sale price, Offer price, Special price'),
  compareAt: list('Variant Compare At Price, Compare-at price, Compare at, Was price, Old price'),
  cost: list(`Cost per item, Cost of goods, Default Unit Cost, Cost, Unit cost, Cost price,
    Purchase price, Purchase cost, Buy price, Einkaufspreis, Coût, Costo, Coste`),
  exportedOnHand: list('On hand when exported'),
  onHand: list(`On hand, Variant Inventory Qty, Inventory quantity, Current Quantity *, Stock,
    In stock, Quantity, Qty, Qty on hand, Quantity on hand, Stock on hand, Stock qty, Stock level,
    Stock count, Qty in stock, Quantity in stock, Units in stock, Inventory, Count, Menge, Bestand,
    Anzahl, Quantité, Cantidad, Existencias, Quantidade, Estoque, Quantità, Voorraad,
    New Quantity *`),
  newOnHand: list('New Quantity *'),
  lowStockThreshold: list(`Low stock threshold, Low stock amount, Stock Alert Count *, Low stock,
    Threshold, Reorder level, Reorder point, Minimum stock, Min stock`),
  categoryId: list(`Category, Categories, Category ID, Product type, Type, Product category,
    Reporting Category, Department, Kategorie, Catégorie, Categoría`),
  active: list(`Active, Published, Published on online store, Archived, Available for sale, Status,
    Visible, Hidden, Inactive`),
  description: list(`Body (HTML), Description, Product description, Item description, Details,
    Short description, Beschreibung, Descripción`),
  tags: list('Tags, Keywords'),
};

/** Under these, yes means that the product is not on sale. */
export const reversedActiveHeaders = list('Archived, Hidden, Inactive');

/** Columns that tie variants to their product. */
export const variantHeaders = {
  handle: list('Handle, URL handle'),
  option: list(
    'Option1 Value, Option2 Value, Option3 Value, Variation Name, Variant name, Variant',
  ),
  noOption: list('Default Title, Regular'),
  image: list('Image Src, Product image URL'),
};

/** A file is from one of these if it has any of its headers. */
export const sourceHeaders = {
  woocommerce: list('In stock?, Visibility in catalog, Attribute 1 name, Is featured?'),
  loyverse: list('Sold by weight, Track stock, Available for sale, SKU of included item'),
  shopify: list('Handle, URL handle'),
};

export const yesWords = list('yes, y, true, 1, active, published, x, ja, oui, si, wahr, vrai');
export const noWords = list(`no, n, false, 0, -1, 2, inactive, draft, archived, unlisted, private,
  nein, non, falsch, faux`);

/** What people write in a cell that has no value. */
export const blankWords = list('-, --, –, —, n/a, none, null');

export const totalWords = list('total, totals, subtotal, grand total, sum, summe, gesamt');
