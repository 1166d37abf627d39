import { ads } from './ads';
import { articles } from './articles';
import { common } from './common';
import { forecast } from './forecast';
import { history } from './history';
import { home } from './home';
import { observations } from './observations';
import { radar } from './radar';
import { round } from './round';
import { route } from './route';
import { search } from './search';
import { settings } from './settings';
import { weather } from './weather';
import { windMap } from './windMap';

export const en = {
  ads,
  articles,
  common,
  forecast,
  history,
  home,
  observations,
  radar,
  round,
  route,
  search,
  settings,
  weather,
  windMap,
};
