import { defineTexts } from '../admin/texts';

export const privacyTexts = defineTexts({
  en: {
    title: 'Privacy',
    introduction:
      'Hanekumi stores what a club needs and nothing else. It has no advertising, tracking or analytics, and your data is not sold.',
    accountLink: 'Export or delete my account',
    contact: 'Questions about your data',
    sections: [
      {
        id: 'stored-data',
        title: 'What this server stores',
        items: [
          'Your account: e-mail address, display name, gender, level, language, and any birth year, prefecture or name on result sheets that you add. With social sign-in, your identifier at that provider.',
          'Club life: your groups, events, answers, chat messages, pairings, friends and blocked people, and the names, genders and levels of guests and roster members that an organiser adds.',
          'Your records: rackets, restrings, matches, costs, drills and practice menus.',
          'Tournaments: your entries, whether they are paid, and the results that you confirm or reject. Card details are never stored.',
          'Videos that you upload, and their cuts.',
          'Your notifications, their settings, and a random identifier for each signed-in device.',
        ],
      },
      {
        id: 'visibility',
        title: 'Who sees it',
        items: [
          'Members of your groups see your display name, gender, level, answers, messages and pairings. Friends, and people with a pending friend request to or from you, see your display name, gender and level. There is no public search of users.',
          'Only you see your records, personal events and videos in the app.',
          'A tournament’s operator sees your entry. The names in draws, results and rankings are shown to all users.',
        ],
      },
      {
        id: 'device',
        title: 'Your position, camera and calendar',
        items: [
          'Your position is used for the temperature and for nearby venues, and is neither stored nor logged. It is rounded to about 10 km before it goes to a weather source. The map’s provider learns which area you view.',
          'The camera only reads QR codes, on your device.',
          'The app changes only the calendar entries that it made, and uploads nothing from your calendar.',
        ],
      },
      {
        id: 'retention',
        title: 'How long it is kept',
        items: [
          'Videos are deleted after 30 days, and notifications after 90. A sign-in ends after 90 days without use. The rest stays until you delete it.',
          'IP addresses are counted for a short time to limit abuse. A crash report holds the error, the platform and the app’s version, and is not linked to your account.',
          'Your device keeps a copy of your data for offline use. Signing out removes it.',
        ],
      },
      {
        id: 'delete-account',
        title: 'Exporting and deleting',
        items: [
          'In the app, open More, then Account and data. The link below does the same in a browser.',
          'Deletion is immediate. Your chat messages, the group events that you created and the pairings that you played in stay with the group, without your name. Paid or drawn entries and published results stay with the tournament, without a link to your account.',
        ],
      },
    ],
  },
  ja: {
    title: 'プライバシー',
    introduction:
      '羽組が保存するのは、クラブ活動に必要な情報だけです。広告、行動追跡、アクセス解析は行わず、データを販売することもありません。',
    accountLink: 'データの書き出し・アカウント削除',
    contact: 'データに関するお問い合わせ',
    sections: [
      {
        id: 'stored-data',
        title: 'サーバーに保存する情報',
        items: [
          'アカウント：メールアドレス、表示名、性別、レベル、言語と、任意で入力した生まれ年、都道府県、大会結果に載る氏名。外部サービスでログインした場合は、そのサービスでの識別子。',
          'クラブ活動：グループ、予定、出欠、チャット、組み合わせ、友だち、ブロックした相手。管理者が登録したゲストや名簿メンバーの名前、性別、レベル。',
          '個人の記録：ラケット、張り替え、試合、費用、ドリル、練習メニュー。',
          '大会：申し込み、支払い状況、本人かどうかを確認した大会結果。カード情報は保存しません。',
          'アップロードした動画と、カット後の動画。',
          '通知とその設定、ログイン中の端末ごとのランダムな識別子。',
        ],
      },
      {
        id: 'visibility',
        title: '情報が見える範囲',
        items: [
          '同じグループのメンバーには、表示名、性別、レベル、出欠、メッセージ、組み合わせが表示されます。友だちと、友だち申請のやり取り中の相手には、表示名、性別、レベルが表示されます。ユーザーを検索する機能はありません。',
          '個人の記録、個人の予定、動画をアプリで見られるのは本人だけです。',
          '申し込み内容は大会の運営者に表示されます。ドロー、結果、ランキングの氏名はすべてのユーザーに表示されます。',
        ],
      },
      {
        id: 'device',
        title: '位置情報・カメラ・カレンダー',
        items: [
          '位置情報は気温の取得と近くの会場の表示に使い、保存もログへの記録もしません。気象データの提供元には約10km単位に丸めて送ります。地図の提供元には、表示している地域が伝わります。',
          'カメラは、端末内でQRコードを読み取るためだけに使います。',
          'カレンダーは羽組が登録した予定だけを変更し、内容を送信することはありません。',
        ],
      },
      {
        id: 'retention',
        title: '保存期間',
        items: [
          '動画は30日後、通知は90日後に削除します。90日間使われなかったログインは無効になります。そのほかの情報は、ご自身で削除するまで保存します。',
          '不正利用を防ぐため、IPアドレスごとのアクセス数を短期間数えます。不具合の報告にはエラーの内容、OS、アプリのバージョンが含まれ、アカウントには結び付けません。',
          'オフラインで使えるよう、端末にもデータを保存します。ログアウトすると端末から消去されます。',
        ],
      },
      {
        id: 'delete-account',
        title: '書き出しと削除',
        items: [
          'アプリの「その他」から「アカウントとデータ」を開いてください。下のリンクから、ブラウザでも同じ操作ができます。',
          '削除はすぐに反映されます。チャット、作成したグループの予定、参加した組み合わせは、名前を消してグループに残ります。支払い済みまたはドロー確定後の申し込みと公開済みの結果は、アカウントとの結び付きを外して大会の記録に残ります。',
        ],
      },
    ],
  },
});
