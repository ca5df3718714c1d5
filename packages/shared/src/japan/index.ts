export * from './nameKeys';
export * from './prefectures';
