import type { Column, Columns } from '../columns';
import { PRODUCT_COLUMNS } from './columns';

const money = (column: Column = {}): Column => ({ holds: 'money', ...column });

/** The columns of one store's own file, under the headings that shops and their software use. */
export const SHOP_COLUMNS = {
  ...PRODUCT_COLUMNS,
  id: { holds: 'code', synonyms: 'Product ID, Item ID' },
  storeId: {},
  currency: {},
  sku: {
    holds: 'code',
    synonyms: `Variant SKU, Item code, Item number, Item no, Product code, Article number, Article no,
      Stock code, Artikelnummer, Artikelnr, Art-Nr, Tuotekoodi, Tuotenumero, Varenummer, Codice`,
    fallbacks: 'Code, PLU, Order number, Reference, Ref, Referencia, Código, Koodi',
  },
  barcode: {
    holds: 'code',
    synonyms: `Variant barcode, EAN, EAN13, EAN code, EAN-koodi, UPC, UPC code, GTIN, Viivakoodi,
      Streckkod, Strichcode, Code-barres, Código de barras`,
    hint: /\b(ean|upc|gtin|barcode)\b/,
  },
  name: {
    synonyms: `Product name, Item name, Title, Product title, Article name, Bezeichnung, Produktname,
      Artikelname, Artikelbezeichnung, Nimi, Tuotenimi, Tuotteen nimi, Namn, Benämning, Navn, Naam,
      Nom, Désignation, Libellé, Nombre, Nome`,
    fallbacks: `Product, Item, Article, Dish, Menu item, Artikel, Produkt, Tuote, Vara, Produit,
      Producto, Prodotto, Produto`,
  },
  price: money({
    synonyms: `Regular price, Variant price, Selling price, Sell price, Sales price, Retail price,
      Retail, Unit price, New price, Shelf price, Item price, Product price, Price each, Gross price,
      Price gross, Price incl VAT, Price inc VAT, Price including VAT, Price incl tax, Preis,
      Bruttopreis, Preis brutto, Verkaufspreis, VK, VK brutto, Neuer Preis, Hinta, Myyntihinta,
      Uusi hinta, Verollinen hinta, Pris, Prijs, Verkoopprijs, Prix, Prix TTC, Prix de vente, Precio,
      Precio de venta, PVP, Prezzo, Preço`,
    fallbacks: 'Sale price',
  }),
  beforeTax: money(),
  addToPrice: money({ hint: /\b(deposit|pfand|pantti|pant|statiegeld|consigne)\b/ }),
  offerPrice: money({ synonyms: 'Special price, Angebotspreis, Tarjoushinta' }),
  offerFrom: { holds: 'day', synonyms: 'Date sale price starts, Special price from' },
  offerUntil: { holds: 'day', synonyms: 'Date sale price ends, Special price to' },
  taxRatePercent: {
    synonyms: `VAT, VAT rate, VAT percent, Tax rate, Tax percent, Tax 1 percent, GST, Steuersatz, MwSt,
      MwSt-Satz, USt, ALV, Moms, BTW, TVA, IVA`,
  },
  section: {
    synonyms: `Category, Kategorie, Warengruppe, Tuoteryhmä, Kategoria, Kategori, Categorie,
      Categoría, Rayon`,
    fallbacks: 'Group, Product group, Product type',
  },
  department: { synonyms: 'Product category, Main category, Osasto, Abteilung' },
  categories: {},
  description: {
    multiline: true,
    synonyms: `Body, Body HTML, Product description, Item description, Beschreibung, Kuvaus,
      Beskrivning, Omschrijving, Descripción, Descrizione`,
  },
  shortDescription: { multiline: true, synonyms: 'Kurze Beschreibung, Kurzbeschreibung' },
  size: { synonyms: 'Pack size, Package size, Net content, Inhalt, Pakkauskoko, Koko, Größe' },
  unit: { synonyms: 'Unit type, Einheit, Yksikkö, Enhet, Eenheid, Unité, Unidad' },
  imageUrl: {
    synonyms: 'Image, Images, Image src, Product image URL, Photo, Picture, Bild, Kuva, Foto',
  },
  keywords: { multiline: true, synonyms: 'Tags, Search words' },
  diets: { synonyms: 'Diet, Dietary, Suitable for' },
  allergens: { synonyms: 'Allergen, Allergene, Allergeenit', hint: /allerg/ },
  inStock: {
    ...PRODUCT_COLUMNS.inStock,
    fallbacks: `Avail, Quantity, Qty, Inventory, Inventories, Inventory quantity, Variant inventory qty,
      Variant inventory quantity, Menge, Bestand, Saldo`,
  },
  stockTracked: { synonyms: 'Track stock, Manage stock, Variant inventory tracker' },
  backorders: { synonyms: 'On demand, Variant inventory policy' },
  published: { synonyms: 'Active, Enabled, For sale, Aktiv', opposites: 'Archived, Discontinued' },
  status: {},
  visibility: { synonyms: 'Visibility in catalog, Visible', opposites: 'Hidden, Gift card' },
  /** What the shop's software calls the row, such as "simple" or "grouped". */
  rowType: {},
  variant: { synonyms: 'Variant name, Variation name' },
  variantImage: { synonyms: 'Variant image URL' },
  handle: { synonyms: 'URL handle' },
  parent: { holds: 'code', synonyms: 'Parent SKU' },
  option1Name: { synonyms: 'Attribute 1 name' },
  option2Name: { synonyms: 'Attribute 2 name' },
  option3Name: { synonyms: 'Attribute 3 name' },
  option1Value: { synonyms: 'Attribute 1 value(s)' },
  option2Value: { synonyms: 'Attribute 2 value(s)' },
  option3Value: { synonyms: 'Attribute 3 value(s)' },
} satisfies Columns<string>;
export type ShopColumn = keyof typeof SHOP_COLUMNS;

interface KnownExport {
  /** Headings that together tell it. */
  signature: string[];
  /** The headings that mean something of their own in it. */
  readings: Record<string, ShopColumn>;
  /** Its own columns that say nothing about a sale here, by `headingKey`. */
  ignored: RegExp;
}

export const KNOWN_EXPORTS: Record<string, KnownExport> = {
  WooCommerce: {
    signature: ['Type', 'Regular price'],
    readings: { Type: 'rowType', 'GTIN, UPC, EAN, or ISBN': 'barcode' },
    ignored:
      /^(isfeatured|tax(status|class)|lowstock|backordersallowed|soldindividually|weight|length|width|height|allowcustomer|download|position|attribute\d+(visible|global|default)|metawpcom)/,
  },
  Shopify: {
    signature: ['Title', 'Option1 value'],
    readings: { Type: 'section', 'Continue selling when out of stock': 'backorders' },
    ignored:
      /^((variant)?(grams|weight|requiresshipping|taxable|taxcode)|chargetax|image(position|alt|attachment)|published(scope|at)|metafield|google|seo|included|price.|unitprice|option\dlinked)/,
  },
  'Bagisto or UnoPim': {
    signature: ['sku', 'type', 'url_key'],
    readings: { type: 'rowType' },
    ignored: /^(visibleindividually|new|featured|guestcheckout|weight|productstatus)$/,
  },
  'Open Food Network': {
    signature: ['producer', 'units', 'unit_type'],
    readings: { units: 'size', display_name: 'variant' },
    ignored: /^(availableon|variantunitname|taxcategory|shippingcategory)$/,
  },
};
