import type { settings as ja } from '../ja/settings';

export const settings: typeof ja = {
  displaySection: 'Display',
  windUnit: 'Wind speed',
  tempUnit: 'Temperature',
  defaultStep: 'Default step',
  language: 'Language',
  languages: { system: 'Auto', ja: '日本語', en: 'English' },
  aboutSection: 'About',
  version: 'Version {{version}}',
  dataSection: 'Your data',
  dataNote: 'There is no account. My Course and History are stored on this phone.',
  deletion: {
    action: 'Delete my local data',
    title: 'Delete your local data?',
    message:
      'This deletes My Course, History, planned rounds, holes you added, saved forecasts and articles, and your settings. It can’t be undone.',
    confirm: 'Delete everything',
    succeeded: 'Your local data was deleted',
    failed: 'Some data couldn’t be deleted. Please try again.',
  },
  licences: {
    title: 'Licences',
    dataSection: 'Data credits',
    fontSection: 'Fonts',
    librarySection: 'Libraries',
    fullText: 'Full licence text',
    credits: {
      forecasts: {
        title: 'Forecasts',
        text: 'Weather data by Open-Meteo.com, from the JMA MSM and ECMWF IFS models. The data has been changed, for example by combining hours.',
      },
      observations: {
        title: 'Observations and rain radar',
        text: 'Source: Japan Meteorological Agency website (出典：気象庁ホームページ). Processed from the agency’s information.',
      },
      courses: {
        title: 'Courses and holes',
        text: '© OpenStreetMap contributors, with a few names and positions from Wikidata (CC0). The course list stays under the ODbL.\nSome courses are missing and some may have closed. Only some have a hole layout. English names and some Japanese names and readings were supplied by an AI model.',
      },
      addresses: {
        title: 'Course addresses',
        text: 'Processed from data of the Geospatial Information Authority of Japan (国土地理院) and 「国土数値情報（行政区域データ）」（国土交通省）.',
      },
      readings: { title: 'Course name readings', text: 'Some were generated with SudachiDict.' },
      municipalities: {
        title: 'Municipal codes and names',
        text: 'Processed from 「全国地方公共団体コード」（総務省）. local-gov-code-jp © 2018 ELASTIC Consultants Inc.',
      },
      offices: {
        title: 'Municipal readings and office positions',
        text: 'localgovjp (Code for FUKUI), with some positions from 「地方公共団体の位置データ」（アマノ技研）.',
      },
      englishNames: {
        title: 'Municipal names in English',
        text: 'Processed from the Japan Meteorological Agency website (Public Data License 1.0) and 「Geolonia 住所データ」.',
      },
      maps: { title: 'Maps', text: 'Google Maps. Each map names the suppliers of its data.' },
      icons: { title: 'Icons', text: 'Material Design Icons by Pictogrammers.' },
    },
  },
};
