import type { Language } from '../i18n/languages';
import type { TextDocument } from './types';

export const privacy: Record<Language, TextDocument> = {
  en: {
    title: 'Privacy Policy',
    summary:
      'Guhar collects nothing about you. It has no account, no ads, no analytics and no crash reporting.',
    sections: [
      {
        title: 'What stays on your phone',
        bullets: [
          'The directory, and when it was last checked for updates.',
          'Your emergency contacts and their photos.',
          'Your choices: language, the Wi-Fi setting, your area, your last search filters, and that you have read the notice.',
        ],
      },
      {
        title: 'What is never saved',
        paragraphs: [
          'Guhar keeps no record of what you search for, whom you call or your coordinates.',
        ],
      },
      {
        title: 'Directory updates',
        paragraphs: [
          'To check for updates, Guhar asks its server for the latest version. If there is a newer one, it sends the publication date of the directory you have and downloads the changes. It sends no identifier, no cookie and nothing you have typed.',
          "As with any internet request, the server and the networks in between can see your IP address while you are connected. Guhar's server does not record it.",
        ],
      },
      {
        title: 'Location',
        paragraphs: [
          'Guhar asks for your location only when you tap "Use my location". It finds your area from boundaries saved in the app.',
          "If you are online, it also asks your phone's own address service for the name of the place. That service, usually run by Google or Apple, sees your coordinates under its own privacy policy. Guhar's server never does.",
          'The coordinates are forgotten when you close that screen. In Search and on Home, the province, district and palika are remembered just as if you had picked them.',
        ],
      },
      {
        title: 'Camera and photos',
        paragraphs: [
          'Guhar opens the camera or your library only when you add a photo. It keeps a small copy inside the app, and deletes it when you remove the photo or the contact.',
        ],
      },
      {
        title: 'Other apps',
        paragraphs: [
          'Calling, emailing, sharing, copying and opening a link hand that item to another app or to your phone, under their own rules.',
        ],
      },
      {
        title: 'Backups and deleting',
        paragraphs: [
          'Guhar keeps its files out of cloud backups, so your emergency contacts do not move to a new phone by themselves. Uninstalling Guhar deletes everything it has saved.',
        ],
      },
    ],
  },
  ne: {
    title: 'गोपनीयता नीति',
    summary: 'गुहारले तपाईंबारे केही पनि सङ्कलन गर्दैन। यसमा खाता, विज्ञापन, एनालिटिक्स वा क्र्यास रिपोर्ट छैन।',
    sections: [
      {
        title: 'तपाईंको फोनमा के रहन्छ',
        bullets: [
          'निर्देशिका, र त्यसको अपडेट पछिल्लो पटक जाँचिएको समय।',
          'तपाईंका आपतकालीन सम्पर्क र तिनका फोटो।',
          'तपाईंका छनोट: भाषा, वाइफाइको सेटिङ, तपाईंको क्षेत्र, खोजका पछिल्ला फिल्टर, र सूचना पढिसकेको जानकारी।',
        ],
      },
      {
        title: 'के कहिल्यै सेभ हुँदैन',
        paragraphs: [
          'तपाईंले के खोज्नुभयो, कसलाई फोन गर्नुभयो वा तपाईंको अक्षांश-देशान्तर के हो भन्ने अभिलेख गुहारले राख्दैन।',
        ],
      },
      {
        title: 'निर्देशिकाको अपडेट',
        paragraphs: [
          'अपडेट जाँच्दा गुहारले आफ्नो सर्भरसँग पछिल्लो संस्करण सोध्छ। नयाँ संस्करण भए तपाईंसँग भएको निर्देशिकाको प्रकाशन मिति पठाएर परिवर्तन डाउनलोड गर्छ। यसले कुनै पहिचान, कुकी वा तपाईंले लेखेको कुरा पठाउँदैन।',
          'इन्टरनेटका अरू अनुरोधमा जस्तै, जडान भइरहँदा सर्भर र बीचका नेटवर्कले तपाईंको आईपी ठेगाना देख्न सक्छन्। गुहारको सर्भरले त्यसको अभिलेख राख्दैन।',
        ],
      },
      {
        title: 'स्थान',
        paragraphs: [
          'तपाईंले "मेरो स्थान खोज्नुहोस्" थिचेपछि मात्र गुहारले स्थान माग्छ। एपभित्रै रहेको सिमानाबाट यसले तपाईंको क्षेत्र पत्ता लगाउँछ।',
          'इन्टरनेट भएको बेला यसले फोनकै ठेगाना सेवासँग ठाउँको नाम पनि सोध्छ। प्रायः गुगल वा एप्पलले चलाउने त्यो सेवाले आफ्नै गोपनीयता नीतिअनुसार तपाईंको अक्षांश-देशान्तर देख्छ। गुहारको सर्भरले कहिल्यै देख्दैन।',
          'त्यो पृष्ठ बन्द गरेपछि अक्षांश-देशान्तर मेटिन्छ। खोज र गृहपृष्ठमा प्रदेश, जिल्ला र पालिका भने तपाईं आफैँले छानेजसरी नै रहन्छन्।',
        ],
      },
      {
        title: 'क्यामेरा र फोटो',
        paragraphs: [
          'तपाईंले फोटो थप्दा मात्र गुहारले क्यामेरा वा ग्यालरी खोल्छ। यसले सानो प्रति एपभित्र राख्छ, र फोटो वा सम्पर्क हटाउँदा त्यो पनि मेटाउँछ।',
        ],
      },
      {
        title: 'अरू एपहरू',
        paragraphs: [
          'फोन, इमेल, सेयर वा कपी गर्दा र लिङ्क खोल्दा त्यो विवरण अर्को एप वा तपाईंको फोनमा पुग्छ, जहाँ तिनकै नियम लागू हुन्छन्।',
        ],
      },
      {
        title: 'ब्याकअप र मेटाउने तरिका',
        paragraphs: [
          'गुहारले आफ्ना फाइल क्लाउड ब्याकअपमा जान दिँदैन, त्यसैले तपाईंका आपतकालीन सम्पर्क नयाँ फोनमा आफैँ सर्दैनन्। गुहार अनइन्स्टल गर्दा यसले सेभ गरेका सबै कुरा मेटिन्छन्।',
        ],
      },
    ],
  },
};
