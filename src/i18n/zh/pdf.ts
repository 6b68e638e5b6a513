import type { CatalogWithoutSingular } from '../catalog';

export const pdf: CatalogWithoutSingular['pdf'] = {
  created: '生成于 {{time}}',
  pageNumber: '第 {{pageNumber, number}} 页，共 {{pageCount, number}} 页',
  continuedRow: '接上页',
  voidRemark: '已作废。原因：{{reason}}',
  photoMissing: '照片已丢失',
  ledger: {
    headings: { in: '收文登记簿', out: '发文登记簿', both: '收发文登记簿' },
    period: '起止日期',
    records: '记录数',
    recordsWithVoided: '{{recordCount, number}}，其中作废 {{voidedCount, number}}',
    signatures: { preparedBy: '制表人', checkedBy: '审核人', date: '地点及日期' },
    seeBelow: '见下',
  },
  record: {
    title: '记录 {{registerNo}}',
    directions: { in: '收文', out: '发文' },
    details: '登记信息',
    field: '项目',
    value: '内容',
    statusChanged: '状态更新时间',
    time: '时间',
    event: '事项',
    photoHeading: '照片 {{photoNumber, number}} / {{photoCount, number}}：{{kind}}',
  },
  labels: { titleForOne: '标签 {{registerNo}}', titleForMany: '标签（{{registerNo}} 起）' },
  errors: {
    tooManyRecords: '一份 PDF 最多 {{limit, number}} 条记录。请缩小日期范围。',
    tooManyPhotos: '照片附录最多 {{limit, number}} 张照片。请缩小日期范围或关闭附录。',
    tooManyLabels: '一个文件最多 {{limit, number}} 个标签。请少选一些记录。',
    tooManyPages: '此 PDF 将超过 {{limit, number}} 页。请减少每次导出的记录。',
    tooLarge: '此 PDF 过大，本机无法生成。请减少每次导出的记录或照片。',
    timeout: '生成 PDF 用时过长，未保存任何文件。请重试，或减少导出的记录。',
  },
};
