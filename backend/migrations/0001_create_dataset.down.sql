DROP TABLE contacts, sources, categories, palikas, districts, provinces, releases;
