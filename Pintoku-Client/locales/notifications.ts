/** Shown by the system, which has no ruby and knows no grade, so these are not i18next resources. */
export default {
  readyChannel: '解説の完成',
  progressChannel: '解説の作成中',
  progressTitle: 'かいせつを つくっています',
};
