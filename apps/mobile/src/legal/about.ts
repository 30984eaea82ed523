import type { Language } from '../i18n/languages';
import type { TextDocument } from './types';

export const about: Record<Language, TextDocument> = {
  en: {
    title: 'About',
    summary:
      "Guhar means a call for help. It is an independent directory of Nepal's emergency and public service numbers that works without internet.",
    sections: [
      {
        title: 'What each status means',
        paragraphs: [
          'No number was test-called. A status says how good its source is, not that someone will answer.',
        ],
        statuses: [
          {
            status: 'verified',
            meaning:
              "It matches a recent copy of the responsible body's own list, or a second source confirms it.",
          },
          {
            status: 'unverified',
            meaning:
              'It comes from one self-reported, second-hand or older source, or its telephone exchange has been partly renumbered.',
          },
          {
            status: 'outdated',
            meaning:
              'It was recorded before 2021, or it is second-hand and all its numbers are on such an exchange. It may no longer work.',
          },
        ],
      },
      {
        title: 'What "last checked" means',
        paragraphs: [
          'It is the date of the copy of the source that was read, or the day it was read if the copy has no date. After a year, the contact shows a warning whatever its status.',
        ],
      },
      {
        title: 'What is missing',
        paragraphs: [
          'Many places have no local police, fire, ward or water number here, and some major hospitals are missing. Where a local emergency number is missing, Guhar offers the national one.',
        ],
      },
      {
        title: 'Names and translation',
        paragraphs: [
          "An AI model tidied the English names, wrote many of the Nepali names and this app's text, and ranked the hospitals. They may contain mistakes. Phone numbers come only from the sources.",
        ],
      },
      {
        title: 'Credits',
        bullets: [
          "Area boundaries: adapted from Open Knowledge Nepal's Local Boundaries, CC BY 4.0.",
          'Typeface: Mukta, by Ek Type, SIL Open Font License.',
          'Icons: Material Design Icons, by Pictogrammers, Apache License 2.0.',
        ],
      },
    ],
  },
  ne: {
    title: 'गुहारबारे',
    summary:
      'गुहार भनेको सहयोगका लागि पुकार हो। यो नेपालका आपतकालीन र सार्वजनिक सेवाका नम्बरको स्वतन्त्र निर्देशिका हो, जुन इन्टरनेटबिनै चल्छ।',
    sections: [
      {
        title: 'कुन अवस्थाको अर्थ के हो',
        paragraphs: [
          'कुनै पनि नम्बरमा फोन गरेर जाँचिएको छैन। अवस्थाले स्रोत कत्तिको भरपर्दो छ भन्ने बताउँछ, फोन उठ्छ भन्ने होइन।',
        ],
        statuses: [
          {
            status: 'verified',
            meaning: 'सम्बन्धित निकायकै सूचीको हालैको प्रतिसँग मिल्छ, वा दोस्रो स्रोतले पनि पुष्टि गर्छ।',
          },
          {
            status: 'unverified',
            meaning:
              'आफैँले दिएको, अरूमार्फत आएको वा अलि पुरानो एउटै स्रोतमा आधारित छ, वा त्यो टेलिफोन एक्सचेन्जका केही नम्बर फेरिएका छन्।',
          },
          {
            status: 'outdated',
            meaning:
              'सन् २०२१ भन्दा अघि टिपिएको हो, वा अरूमार्फत आएको हो र सबै नम्बर त्यस्तै एक्सचेन्जका छन्। अब काम नगर्न सक्छ।',
          },
        ],
      },
      {
        title: '"पछिल्लो जाँच" भनेको के हो',
        paragraphs: [
          'यो स्रोतको पढिएको प्रतिको मिति हो; प्रतिमा मिति नभए पढिएको दिन। एक वर्ष नाघेपछि अवस्था जे भए पनि सम्पर्कमा चेतावनी देखिन्छ।',
        ],
      },
      {
        title: 'के छुटेको छ',
        paragraphs: [
          'धेरै ठाउँका स्थानीय प्रहरी, दमकल, वडा वा खानेपानीका नम्बर यहाँ छैनन्, र केही ठूला अस्पताल पनि छुटेका छन्। स्थानीय आपतकालीन नम्बर नभएको ठाउँमा गुहारले राष्ट्रिय नम्बर देखाउँछ।',
        ],
      },
      {
        title: 'नाम र अनुवाद',
        paragraphs: [
          'अङ्ग्रेजी नाम मिलाउने, धेरै नेपाली नाम र यो एपका पाठ लेख्ने, र अस्पतालको क्रम तोक्ने काम एआई मोडेलले गरेको हो। तिनमा गल्ती हुन सक्छ। फोन नम्बर भने स्रोतबाट मात्र लिइएका हुन्।',
        ],
      },
      {
        title: 'आभार',
        bullets: [
          'क्षेत्रका सिमाना: Open Knowledge Nepal को Local Boundaries मा आधारित, CC BY 4.0।',
          'फन्ट: Ek Type को Mukta, SIL Open Font License।',
          'आइकन: Pictogrammers को Material Design Icons, Apache License 2.0।',
        ],
      },
    ],
  },
};
