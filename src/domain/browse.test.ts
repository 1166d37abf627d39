import catalogue from '../../assets/catalogue.json';
import { CLOSED_SECTION_KEY, listRegions, listTargetSections } from './browse';

const regions = listRegions(catalogue);
const [hokkaido] = regions[0].prefectures;

function listSectionNames(courseOverrides, sortField = 'nameKana') {
  const courses = courseOverrides.map((overrides) => ({ ...hokkaido.courses[0], ...overrides }));
  return listTargetSections({ ...hokkaido, courses }, 'course', sortField).map(({ key, data }) => [
    key,
    data.map((target) => target[sortField]),
  ]);
}

describe('listRegions', () => {
  it('lists the regions from north to south', () => {
    expect(regions.map(({ name }) => name).join(' ')).toBe(
      '北海道 東北 関東 中部 近畿 中国 四国 九州・沖縄',
    );
  });

  it.each(['courses', 'municipalities'])('assigns all %s to a region', (field) => {
    expect(regions.flatMap((region) => region[field])).toHaveLength(catalogue[field].length);
  });
});

describe('listTargetSections', () => {
  it('groups readings by their row of the syllabary', () => {
    const readings = ['わだ', 'ごてんば', 'ゔぃら', 'かわな', 'あかん'];

    expect(listSectionNames(readings.map((nameKana) => ({ nameKana })))).toEqual([
      ['あ', ['あかん', 'ゔぃら']],
      ['か', ['かわな', 'ごてんば']],
      ['わ', ['わだ']],
    ]);
  });

  it('groups English names by their initial, ignoring case', () => {
    const names = ['Otaru', 'AOMORI', 'akan'];

    expect(
      listSectionNames(
        names.map((nameEn) => ({ nameEn })),
        'nameEn',
      ),
    ).toEqual([
      ['A', ['akan', 'AOMORI']],
      ['O', ['Otaru']],
    ]);
  });

  it('lists closed courses in a last section', () => {
    expect(
      listSectionNames([{ nameKana: 'あかん', isClosed: true }, { nameKana: 'わだ' }]),
    ).toEqual([
      ['わ', ['わだ']],
      [CLOSED_SECTION_KEY, ['あかん']],
    ]);
  });

  it('gives a course the municipality in its address', () => {
    const courses = [{ ...hokkaido.courses[0], address: '北海道札幌市南区真駒内' }];

    const [section] = listTargetSections({ ...hokkaido, courses }, 'course', 'nameKana');

    expect(section.data[0].municipality.name).toBe('札幌市');
  });
});
