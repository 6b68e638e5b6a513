import type { CatalogWithoutSingular } from '../catalog';

export const archive: CatalogWithoutSingular['archive'] = {
  title: '归档位置',
  browse: '按归档位置浏览',
  emptyTitle: '还没有归档位置',
  emptyDescription: '在台账中长按一条记录，选中同一盒中的其他记录，再轻点“设置位置”。',
  boxList: {
    action: '生成盒内目录 PDF',
    title: '盒内目录：{{location}}',
    organization: '来文或主送单位',
    empty: '此位置没有记录。请选择其他位置。',
    tooMany:
      '此位置有 {{recordCount, number}} 条记录，而一份 PDF 最多 {{limit, number}} 条。请改为导出表格，再按位置筛选。',
  },
};
