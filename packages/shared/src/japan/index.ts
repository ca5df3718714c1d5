export * from './prefectures';
