import type { search as ja } from '../ja/search';

export const search: typeof ja = {
  fieldLabel: 'Search courses and municipalities',
  placeholder: 'Course, city or town',
  clear: 'Clear search',
  browseTitle: 'Browse by area',
  resultCount_one: '{{count}} result',
  resultCount_other: '{{count}} results',
  courseCount_one: '{{count}} course',
  courseCount_other: '{{count}} courses',
  municipalityCount_one: '{{count}} municipality',
  municipalityCount_other: '{{count}} municipalities',
  courseLocation: '{{municipality}}, {{prefecture}}',
  sectionTitle: '{{initial}}',
  listType: 'List to show',
  courseTab: 'Courses {{total}}',
  municipalityTab: 'Municipalities {{total}}',
  legend: { courses: 'Courses', municipalities: 'Municipalities' },
  missingCourseHint: 'Course not listed? Use the forecast for its municipality.',
  noResults: {
    title: 'No results',
    message:
      'Some courses aren’t listed. Search for the course’s municipality to get a forecast nearby.',
    suggestions: 'See the municipality’s forecast',
  },
  regions: {
    北海道: 'Hokkaido',
    東北: 'Tohoku',
    関東: 'Kanto',
    中部: 'Chubu',
    近畿: 'Kinki',
    中国: 'Chugoku',
    四国: 'Shikoku',
    '九州・沖縄': 'Kyushu & Okinawa',
  },
};
