import type { Language } from '../i18n/languages';
import type { TextDocument } from './types';

export const terms: Record<Language, TextDocument> = {
  en: {
    title: 'Terms of Use',
    summary: 'Guhar is free to use. By using it you accept these terms.',
    sections: [
      {
        title: 'What Guhar does',
        paragraphs: [
          "Guhar lists phone numbers and opens your phone's dialer. It does not place or answer calls, send help or tell anyone where you are.",
          'A call needs a phone signal, and your operator may charge for it or for the data that an update uses.',
        ],
      },
      {
        title: 'Your part',
        bullets: [
          'Call emergency lines only when help is needed. A false call can delay help for someone else.',
          'Do not use the directory for marketing, spam or harassment.',
          'Check a number before you depend on it.',
          'Keep your own copy of your emergency contacts. They exist only on this phone and cannot be recovered.',
        ],
      },
      {
        title: 'No guarantee',
        paragraphs: [
          'Guhar and its directory are provided as they are. A number may be wrong, missing or unanswered. As far as the law allows, the people who make Guhar are not liable for harm that comes from using it or being unable to use it.',
        ],
      },
      {
        title: 'Sources and links',
        paragraphs: [
          "The directory's sources keep their own rights and terms, which Official Sources lists where they are known. Linked websites belong to others, and Guhar is not responsible for them.",
        ],
      },
      {
        title: 'Changes',
        paragraphs: [
          'An update may add, change or remove any public contact. These terms change only with a new version of the app.',
        ],
      },
    ],
  },
  ne: {
    title: 'प्रयोगका सर्तहरू',
    summary: 'गुहार निःशुल्क छ। यसको प्रयोग गर्दा तपाईंले यी सर्त स्वीकार गरेको मानिन्छ।',
    sections: [
      {
        title: 'गुहारले के गर्छ',
        paragraphs: [
          'गुहारले फोन नम्बर देखाउँछ र तपाईंको फोनको डायलर खोल्छ। यसले आफैँ फोन गर्दैन, फोन उठाउँदैन, सहायता पठाउँदैन र तपाईं कहाँ हुनुहुन्छ भनेर कसैलाई भन्दैन।',
          'फोन गर्न सिग्नल चाहिन्छ। फोन गरेको वा अपडेटमा लागेको डाटाको शुल्क तपाईंको सेवा प्रदायकले लिन सक्छ।',
        ],
      },
      {
        title: 'तपाईंको जिम्मेवारी',
        bullets: [
          'सहायता चाहिँदा मात्र आपतकालीन नम्बरमा फोन गर्नुहोस्। झुटो फोनले अरूको उद्धारमा ढिलाइ हुन सक्छ।',
          'निर्देशिकालाई विज्ञापन, स्प्याम वा दुःख दिने काममा प्रयोग नगर्नुहोस्।',
          'कुनै नम्बरमा भर पर्नुअघि त्यसलाई जाँच्नुहोस्।',
          'आफ्ना आपतकालीन सम्पर्क अन्त पनि टिपेर राख्नुहोस्। ती यही फोनमा मात्र हुन्छन् र हराए फर्काउन सकिँदैन।',
        ],
      },
      {
        title: 'ग्यारेन्टी छैन',
        paragraphs: [
          'गुहार र यसको निर्देशिका जस्तो छ त्यस्तै उपलब्ध गराइएको हो। कुनै नम्बर गलत हुन, छुट्न वा नउठ्न सक्छ। कानुनले दिएसम्म, यसको प्रयोग गर्दा वा प्रयोग गर्न नसक्दा हुने क्षतिका लागि गुहार बनाउनेहरू जिम्मेवार हुँदैनन्।',
        ],
      },
      {
        title: 'स्रोत र लिङ्क',
        paragraphs: [
          'निर्देशिकाका स्रोतका आफ्नै अधिकार र सर्त छन्, जुन थाहा भएसम्म "आधिकारिक स्रोतहरू" मा दिइएको छ। लिङ्क गरिएका वेबसाइट अरूका हुन्, तिनका लागि गुहार जिम्मेवार छैन।',
        ],
      },
      {
        title: 'परिवर्तन',
        paragraphs: [
          'अपडेटले कुनै पनि सार्वजनिक सम्पर्क थप्न, बदल्न वा हटाउन सक्छ। यी सर्त एपको नयाँ संस्करणसँग मात्र बदलिन्छन्।',
        ],
      },
    ],
  },
};
