import type { Language } from '../i18n/languages';
import type { TextDocument } from './types';

export const disclaimer: Record<Language, TextDocument> = {
  en: {
    title: 'Disclaimer',
    summary: 'In an emergency, call the national numbers first.',
    sections: [
      {
        title: 'Not a government app',
        paragraphs: [
          'Guhar is independent. It does not represent or act for any government body, and no office, hospital or service listed here has endorsed it.',
        ],
      },
      {
        title: 'Details may change',
        paragraphs: [
          'Contacts are compiled from public sources and may be wrong, incomplete or out of date. Each contact shows its source, its status and when it was last checked. Verify critical services before you need them.',
        ],
      },
      {
        title: 'Not a recommendation',
        paragraphs: [
          'Being listed, or listed first, does not mean that a service is the nearest, open, free or right for your case. Some hospitals, ambulances and helicopter services are private and charge for their help.',
        ],
      },
      {
        title: 'Location can be wrong',
        paragraphs: [
          "Your phone's position and the saved boundaries are approximate, so near a border Guhar may name the neighbouring area. The boundaries are not official. Tell the operator about landmarks too.",
        ],
      },
    ],
  },
  ne: {
    title: 'अस्वीकरण',
    summary: 'आपत् परेको बेला पहिले राष्ट्रिय नम्बरमा फोन गर्नुहोस्।',
    sections: [
      {
        title: 'यो सरकारी एप होइन',
        paragraphs: [
          'गुहार स्वतन्त्र छ। यसले कुनै सरकारी निकायको प्रतिनिधित्व वा काम गर्दैन, र यहाँ रहेका कुनै कार्यालय, अस्पताल वा सेवाले यसलाई समर्थन गरेका छैनन्।',
        ],
      },
      {
        title: 'विवरण फेरिन सक्छ',
        paragraphs: [
          'सम्पर्कहरू सार्वजनिक स्रोतबाट सङ्कलित हुन् र गलत, अधुरा वा पुराना हुन सक्छन्। हरेक सम्पर्कमा त्यसको स्रोत, अवस्था र पछिल्लो जाँचको मिति देखिन्छ। जरुरी सेवाका नम्बर चाहिनुअघि नै पुष्टि गर्नुहोस्।',
        ],
      },
      {
        title: 'यो सिफारिस होइन',
        paragraphs: [
          'सूचीमा हुनु वा सुरुमै देखिनुको अर्थ त्यो सेवा सबैभन्दा नजिक, खुला, निःशुल्क वा तपाईंका लागि उपयुक्त छ भन्ने होइन। केही अस्पताल, एम्बुलेन्स र हेलिकप्टर सेवा निजी हुन् र शुल्क लिन्छन्।',
        ],
      },
      {
        title: 'स्थान गलत हुन सक्छ',
        paragraphs: [
          'फोनले दिने स्थान र एपमा रहेका सिमाना अनुमानित हुन्, त्यसैले सिमाना नजिक गुहारले छिमेकी क्षेत्रको नाम दिन सक्छ। यी सिमाना आधिकारिक होइनन्। अपरेटरलाई नजिकका चिनिने ठाउँ पनि बताउनुहोस्।',
        ],
      },
    ],
  },
};
