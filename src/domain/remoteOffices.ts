const OFFICE_HOST_CODES: Record<string, string> = {
  '463035': '462012', // 三島村: 鹿児島市
  '463043': '462012', // 十島村: 鹿児島市
  '473812': '472077', // 竹富町: 石垣市
};

/** Returns the code of the municipality in which the office of `municipalityCode` stands. */
export function getOfficeHostCode(municipalityCode: string): string {
  return OFFICE_HOST_CODES[municipalityCode] ?? municipalityCode;
}
