import type { Language } from '@hanekumi/shared';

export type Texts<T> = Record<Language, T>;

/** Pairs the two languages, so that a missing translation is a type error. */
export function defineTexts<T>(texts: { en: T; ja: NoInfer<T> }): Texts<T> {
  return texts;
}

const dayStyle = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  weekday: 'short',
  timeZone: 'UTC',
} as const;
const dayFormats = {
  en: new Intl.DateTimeFormat('en', dayStyle),
  ja: new Intl.DateTimeFormat('ja', dayStyle),
};

export function formatDay(day: string, language: Language): string {
  return dayFormats[language].format(new Date(day));
}

export const commonTexts = defineTexts({
  en: {
    product: 'Hanekumi',
    console: 'Operator console',
    menu: 'Menu',
    signOut: 'Sign out',
    otherLanguage: '日本語',
    save: 'Save',
    saved: 'Saved.',
    cancel: 'Cancel',
    edit: 'Edit',
    delete: 'Delete',
    deleted: 'Deleted.',
    search: 'Search',
    print: 'Print',
    optional: 'Optional',
    choose: 'Choose…',
    none: 'None',
    actions: 'Actions',
    pages: 'Pages',
    previous: 'Previous',
    next: 'Next',
    checkFields: 'Nothing was saved. Check the marked fields.',
  },
  ja: {
    product: '羽組',
    console: '運営コンソール',
    menu: 'メニュー',
    signOut: 'ログアウト',
    otherLanguage: 'English',
    save: '保存',
    saved: '保存しました。',
    cancel: 'キャンセル',
    edit: '編集',
    delete: '削除',
    deleted: '削除しました。',
    search: '検索',
    print: '印刷',
    optional: '任意',
    choose: '選択してください',
    none: 'なし',
    actions: '操作',
    pages: 'ページ',
    previous: '前へ',
    next: '次へ',
    checkFields: '保存されていません。赤字の項目を確認してください。',
  },
});
