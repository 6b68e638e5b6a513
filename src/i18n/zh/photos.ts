import type { CatalogWithoutSingular } from '../catalog';

export const photos: CatalogWithoutSingular['photos'] = {
  kinds: { cover: '封面', receipt: '回执', archive_proof: '归档凭证', other: '其他' },
  heading: '照片',
  headingWithCount: '照片 · {{photoCount, number}} / {{limit, number}}',
  add: '添加照片',
  label: '第 {{position, number}} 张照片，共 {{total, number}} 张，{{kind}}',
  labelWithCaption: '第 {{position, number}} 张照片，共 {{total, number}} 张，{{kind}}，{{caption}}',
  saving: '正在保存 {{position, number}}\u00a0/\u00a0{{total, number}}',
  added_other: '已添加 {{count, number}} 张照片',
  sources: { camera: '拍照', library: '相册' },
  denied: {
    camera: {
      title: '相机权限未开启',
      message: '请在系统设置中允许使用相机，以拍摄此公文。照片仅保存在本机。',
      alternative: '从相册选择',
    },
    library: {
      title: '照片权限未开启',
      message: '请在系统设置中允许访问照片，以从相册添加。照片仅保存在本机。',
      alternative: '改用相机',
    },
  },
  missing: {
    short: '已丢失',
    title: '此照片的文件已丢失',
    message: '本机已没有此文件。请恢复含有它的备份，或删除后重新拍摄。',
  },
  viewer: {
    position: '{{position, number}} / {{total, number}}',
    previous: '上一张',
    next: '下一张',
    captionTitle: '为照片添加说明',
    caption: '说明',
    addCaption: '添加说明',
    editCaption: '编辑说明：{{caption}}',
    captionPlaceholder: '照片拍的是什么',
    delete: '删除照片',
    deleteTitle: '删除此照片？',
    deleteMessage: '照片将从本机永久删除。',
    deleted: '照片已删除',
  },
  errors: {
    saveFailedTitle: '无法保存照片',
    saveFailed: '记录没有改动。请重试。',
    storageFull: '本机存储空间不足，记录没有改动。请清理空间后重试。',
    unreadable_other:
      '第 {{position, number}} 张照片（共 {{count, number}} 张）无法读取，因此未添加任何照片。请改选其他照片。',
    limitReached: '每条记录最多 {{limit, number}} 张照片。请先删除一张再添加。',
    tooMany_other: '此记录只能再添加 {{count, number}} 张照片，因此未添加任何照片。请少选几张。',
    notFound: '此照片已删除。请返回记录查看其他照片。',
  },
};
