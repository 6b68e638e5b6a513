import type { CatalogWithoutSingular } from '../catalog';

export const exporting: CatalogWithoutSingular['exporting'] = {
  dateRange: '{{from}}至{{to}}',
  listSeparator: '、',
  titles: {
    in: '收文（{{period}}）',
    out: '发文（{{period}}）',
    both: '收发文（{{period}}）',
    allDates: '全部日期',
  },
  bothDirections: '全部',
  presets: { thisMonth: '本月', lastMonth: '上月', thisYear: '今年', lastYear: '去年', allDates: '全部日期' },
  dates: '日期',
  firstDate: '开始日期',
  lastDate: '结束日期',
  statuses: '状态',
  photoAppendix: '照片附录',
  photoAppendixLimit: '最多 {{limit, number}} 张照片',
  format: '格式',
  formats: { pdf: 'PDF', xlsx: 'XLSX', csv: 'CSV' },
  formatDescriptions: {
    pdf: '用于打印、签字和移交。最多 {{limit, number}} 条记录。',
    xlsx: '可用 Excel、WPS 等打开的表格。最多 {{limit, number}} 条记录。',
    csv: '供其他程序使用的纯文本。最多 {{limit, number}} 条记录。',
  },
  create: '生成 {{format}}',
  summary: {
    recordsAndPhotos: '{{records}} · {{photos}}',
    tooManyRecords:
      '有 {{recordCount, number}} 条记录符合条件，而此格式的文件最多 {{limit, number}} 条。请缩小日期范围。',
    tooManyOnOneDay:
      '同一天的记录超过 {{limit, number}} 条。请只选收文或发文、一种状态或一个类别，或改用其他格式。',
    tooManyPhotos:
      '这些记录共有 {{photoCount, number}} 张照片，而附录最多 {{limit, number}} 张。请缩小日期范围或关闭附录。',
    useRange: '改为 {{range}}',
  },
  history: {
    title: '导出历史',
    emptyTitle: '还没有导出文件',
    emptyMessage: '生成的文件会保存在本机并列在这里，随时可以打开或分享。',
    details: '{{format}} · {{records}} · {{size}} · {{date}}',
    rowLabel: '{{title}}，{{details}}',
    shareLabel: '分享{{title}}',
    showOlder: '显示更早的文件',
    deleteTitle: '删除此文件？',
    deleteMessage: '“{{title}}”将从本机删除。您的记录不受影响。',
    deleted: '文件已删除',
  },
  open: '打开',
  job: {
    runningTitle: '正在生成文件',
    runningMessage: '请保持应用开启。大文件可能需要一分钟。',
    failedTitle: '文件未生成',
    failed: '出现问题，未保存文件。记录没有改动，请重试。',
    finishedTitle: '文件已生成',
    finishedMessage: '文件会保留在“导出”页的导出历史中。',
  },
  errors: {
    noRecords: '没有符合条件的记录。请更改日期或筛选条件。',
    fileMissing: '本机已没有此文件。请从导出历史中删除后重新生成。',
    noViewer: '本机没有可打开 {{format}} 文件的应用。请改为分享此文件。',
    openFailed: '无法打开文件。请重试，或改为分享。',
    shareFailed: '无法分享文件。请重试。',
  },
};
