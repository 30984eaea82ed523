openapi: 3.0.3
info:
  title: Guhar dataset API
  version: 1.0.0
  description: Read-only access to the published directory. No route takes a body, a cookie or an identifier.
paths:
  /dataset/meta:
    get:
      operationId: getDatasetMeta
      summary: The latest release.
      responses:
        '200':
          description: The latest release.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DatasetMeta' }
        '304': { $ref: '#/components/responses/NotModified' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /dataset/changes:
    get:
      operationId: getDatasetChanges
      summary: The rows updated after a time, or the whole dataset.
      parameters:
        - name: since
          in: query
          description: The client's `publishedAt`. Without it, the response is the whole dataset.
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: Rows of all six tables and their release, read from one snapshot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DatasetChanges' }
        '304': { $ref: '#/components/responses/NotModified' }
        '400':
          description: '`since` is not an RFC 3339 time.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /health:
    get:
      operationId: getHealth
      summary: Whether the server has a release to serve.
      responses:
        '200':
          description: The server has a release to serve.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        '503': { $ref: '#/components/responses/Unavailable' }
components:
  responses:
    NotModified:
      description: '`If-None-Match` holds the current ETag.'
    Unavailable:
      description: Nothing is published, or PostgreSQL is down and the response is not cached.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [error]
      properties:
        error: { type: string }
    Health:
      type: object
      required: [version, databaseReachable]
      properties:
        version: { type: integer }
        databaseReachable: { type: boolean }
    DatasetMeta:
      type: object
      required: [version, publishedAt, contactCount]
      properties:
        version: { type: integer, minimum: 1 }
        publishedAt: { type: string, format: date-time }
        contactCount: { type: integer, minimum: 0 }
    DatasetChanges:
      type: object
      required: [meta, baseVersion, provinces, districts, palikas, categories, sources, contacts]
      properties:
        meta: { $ref: '#/components/schemas/DatasetMeta' }
        baseVersion:
          type: integer
          minimum: 0
          description: The release that these rows apply to. 0 means that they are the whole dataset.
        provinces: { type: array, items: { $ref: '#/components/schemas/Province' } }
        districts: { type: array, items: { $ref: '#/components/schemas/District' } }
        palikas: { type: array, items: { $ref: '#/components/schemas/Palika' } }
        categories: { type: array, items: { $ref: '#/components/schemas/Category' } }
        sources: { type: array, items: { $ref: '#/components/schemas/Source' } }
        contacts: { type: array, items: { $ref: '#/components/schemas/PublicContact' } }
    UpdatedAt:
      type: string
      format: date-time
      description: The `publishedAt` of the release that last changed the row. The server always sends it; a snapshot file has no row history and omits it.
    Province:
      type: object
      required: [id, name, nameNe, aliases, deleted]
      properties:
        id: { type: string }
        name: { type: string }
        nameNe: { type: string }
        aliases: { type: array, items: { type: string } }
        updatedAt: { $ref: '#/components/schemas/UpdatedAt' }
        deleted: { type: boolean }
    District:
      type: object
      required: [id, provinceId, name, nameNe, aliases, deleted]
      properties:
        id: { type: string }
        provinceId: { type: string }
        name: { type: string }
        nameNe: { type: string }
        aliases: { type: array, items: { type: string } }
        updatedAt: { $ref: '#/components/schemas/UpdatedAt' }
        deleted: { type: boolean }
    Palika:
      type: object
      required: [id, districtId, name, nameNe, type, wardCount, aliases, localities, deleted]
      properties:
        id: { type: string }
        districtId: { type: string }
        name: { type: string }
        nameNe: { type: string }
        type: { type: string, enum: [metropolitan, submetropolitan, municipality, rural_municipality] }
        wardCount: { type: integer }
        aliases: { type: array, items: { type: string } }
        localities: { type: array, items: { type: string } }
        updatedAt: { $ref: '#/components/schemas/UpdatedAt' }
        deleted: { type: boolean }
    Category:
      type: object
      required: [id, name, nameNe, icon, sortOrder, aliases, deleted]
      properties:
        id: { type: string }
        name: { type: string }
        nameNe: { type: string }
        icon: { type: string, description: A MaterialCommunityIcons name. }
        sortOrder: { type: integer }
        aliases: { type: array, items: { type: string } }
        updatedAt: { $ref: '#/components/schemas/UpdatedAt' }
        deleted: { type: boolean }
    Source:
      type: object
      required: [id, name, type, isOfficialIndex, deleted]
      properties:
        id: { type: string }
        name: { type: string }
        type: { type: string, enum: [official_website, government_notice, public_directory, other] }
        url: { type: string }
        isOfficialIndex: { type: boolean }
        copyUrl: { type: string, description: The public copy that was read. }
        license: { type: string }
        updatedAt: { $ref: '#/components/schemas/UpdatedAt' }
        deleted: { type: boolean }
    PublicContact:
      type: object
      required: [id, name, categoryId, phones, sourceId, verificationStatus, lastCheckedAt, isNational, priority, deleted]
      properties:
        id: { type: string }
        name: { type: string }
        nameNe: { type: string }
        categoryId: { type: string }
        provinceId: { type: string }
        districtId: { type: string }
        palikaId: { type: string }
        wardNo: { type: integer }
        phones: { type: array, items: { type: string }, description: The first is the primary number. }
        email: { type: string }
        website: { type: string }
        address: { type: string }
        sourceId: { type: string }
        verificationStatus: { type: string, enum: [verified, unverified, outdated] }
        lastCheckedAt: { type: string, format: date }
        isNational: { type: boolean }
        priority: { type: integer, description: A lower value comes first. }
        updatedAt: { $ref: '#/components/schemas/UpdatedAt' }
        deleted: { type: boolean }
