const SCHEMAS_URL = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS_URL = `${SCHEMAS_URL}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const SPREADSHEET_NAMESPACE = `${SCHEMAS_URL}/spreadsheetml/2006/main`;
export const SHEET_PATH = 'xl/worksheets/sheet1.xml';
export const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';

/** Indexes into `cellXfs`. Text stops what is typed from becoming a number, date or formula. */
export const CELL_STYLES = { heading: 1, text: 2 };

/** The XML of the parts that are the same in every exported workbook, by path. */
export const FIXED_PARTS = {
  '[Content_Types].xml': `
    <Types xmlns="${SCHEMAS_URL}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
      <Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
      <Override PartName="/${SHEET_PATH}" ContentType="${CONTENT_TYPE_PREFIX}.worksheet+xml"/>
      <Override PartName="/${SHARED_STRINGS_PATH}" ContentType="${CONTENT_TYPE_PREFIX}.sharedStrings+xml"/>
    </Types>`,
  '_rels/.rels': `
    <Relationships xmlns="${SCHEMAS_URL}/package/2006/relationships">
      <Relationship Id="rId1" Type="${RELATIONSHIPS_URL}/officeDocument" Target="xl/workbook.xml"/>
    </Relationships>`,
  'xl/_rels/workbook.xml.rels': `
    <Relationships xmlns="${SCHEMAS_URL}/package/2006/relationships">
      <Relationship Id="rId1" Type="${RELATIONSHIPS_URL}/worksheet" Target="worksheets/sheet1.xml"/>
      <Relationship Id="rId2" Type="${RELATIONSHIPS_URL}/sharedStrings" Target="sharedStrings.xml"/>
      <Relationship Id="rId3" Type="${RELATIONSHIPS_URL}/styles" Target="styles.xml"/>
    </Relationships>`,
  'xl/workbook.xml': `
    <workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIPS_URL}">
      <bookViews><workbookView/></bookViews>
      <sheets><sheet name="Venues" sheetId="1" r:id="rId1"/></sheets>
    </workbook>`,
  'xl/styles.xml': `
    <styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
      <fonts count="2">
        <font><sz val="11"/><name val="Calibri"/></font>
        <font><b/><sz val="11"/><name val="Calibri"/></font>
      </fonts>
      <fills count="2">
        <fill><patternFill patternType="none"/></fill>
        <fill><patternFill patternType="gray125"/></fill>
      </fills>
      <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
      <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
      <cellXfs count="3">
        <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
        <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
        <xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
      </cellXfs>
      <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
    </styleSheet>`,
};
