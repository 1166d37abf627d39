import bundledCatalogue from '../../assets/catalogue.json';
import type { Catalogue } from '../../src/api/types';

export const catalogue = bundledCatalogue as Catalogue;
