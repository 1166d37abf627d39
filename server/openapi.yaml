openapi: 3.0.3
info:
  title: Kazeyomi API
  version: 1.0.0
  description: Forecasts, observations, radar, articles and the catalogue. No sign-in.
paths:
  /ads:
    get:
      operationId: listAds
      summary: Sponsor banners whose date range includes today in Japan
      tags:
      - ads
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Ad'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /articles:
    get:
      operationId: listArticles
      summary: Published articles, newest first
      parameters:
      - in: query
        name: beforeId
        schema:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
          default: 0
        description: '`id` of the same article; it orders articles with equal `publishedAt`.'
      - in: query
        name: beforePublishedAt
        schema:
          type: string
          format: date-time
        description: '`publishedAt` of the previous page''s last article.'
      - in: query
        name: category
        schema:
          enum:
          - partner_review
          - column
          - gear
          - report
          type: string
          minLength: 1
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 20
          minimum: 1
          default: 10
        description: A shorter page is the last one.
      tags:
      - articles
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Article'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /articles/{id}:
    get:
      operationId: getArticle
      summary: One published article
      parameters:
      - in: path
        name: id
        schema:
          type: integer
        required: true
      tags:
      - articles
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Article'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /catalogue:
    get:
      operationId: getCatalogue
      description: Every published or closed course, every municipality and every
        prefecture.
      tags:
      - catalogue
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Catalogue'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /catalogue/version:
    get:
      operationId: getCatalogueVersion
      description: The version of the published catalogue.
      tags:
      - catalogue
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogueVersion'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /forecast:
    get:
      operationId: getForecast
      description: The 84-hour or 14-day forecast. While the source fails, the last
        stored set.
      parameters:
      - in: query
        name: id
        schema:
          type: string
          maxLength: 16
          minLength: 1
        description: A course's id or a municipality's code.
        required: true
      - in: query
        name: model
        schema:
          enum:
          - short
          - extended
          type: string
          minLength: 1
        required: true
      - in: query
        name: type
        schema:
          enum:
          - course
          - municipality
          type: string
          minLength: 1
        required: true
      tags:
      - forecast
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ForecastSet'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: 'Answers 503 only without the database: the API works without the
        cache or a source.'
      tags:
      - health
      responses:
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
  /observations:
    get:
      operationId: getObservations
      description: The latest measurements of the stations around a point, nearest
        first.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      - in: query
        name: radiusKm
        schema:
          type: number
          format: double
          maximum: 100
          minimum: 1
          default: 50.0
      tags:
      - observations
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Observation'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /radar/frames:
    get:
      operationId: getRadarFrames
      description: Frames from 3 hours ago to at least 6 hours ahead, in ascending
        order.
      tags:
      - radar
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RadarFrame'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /radar/intensity-series:
    get:
      operationId: getRadarIntensitySeries
      description: The intensity at a point in the latest observed and every forecast
        frame.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - radar
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/RadarIntensity'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /radar/tiles/{layer}/{z}/{x}/{y}.png:
    get:
      operationId: getRadarTile
      description: A translucent tile of a frame's template. A failure is never a
        200.
      parameters:
      - in: path
        name: layer
        schema:
          type: string
          pattern: ^[a-z0-9_-]{1,60}$
        required: true
      - in: path
        name: x
        schema:
          type: integer
        required: true
      - in: path
        name: y
        schema:
          type: integer
        required: true
      - in: path
        name: z
        schema:
          type: integer
        required: true
      tags:
      - radar
      responses:
        '200':
          content:
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    Ad:
      type: object
      description: A sponsor banner in the ratio 320:50. The app stops showing it
        after `endsAt`.
      properties:
        id:
          type: string
        imageUrl:
          type: string
          readOnly: true
        altText:
          type: string
        linkUrl:
          type: string
        endsAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - altText
      - endsAt
      - id
      - imageUrl
      - linkUrl
    Article:
      type: object
      description: A published article.
      properties:
        id:
          type: string
        title:
          type: string
        category:
          enum:
          - partner_review
          - column
          - gear
          - report
          type: string
        publishedAt:
          type: string
          format: date-time
        imageUrl:
          type: string
          nullable: true
          readOnly: true
        bodyMarkdown:
          type: string
          readOnly: true
        sourceCredit:
          type: string
        sourceUrl:
          type: string
          nullable: true
          readOnly: true
      required:
      - bodyMarkdown
      - category
      - id
      - imageUrl
      - publishedAt
      - sourceCredit
      - sourceUrl
      - title
    Catalogue:
      type: object
      properties:
        version:
          type: string
          format: date-time
          description: The time of the last published change, in UTC.
        courses:
          type: array
          items:
            $ref: '#/components/schemas/Course'
        municipalities:
          type: array
          items:
            $ref: '#/components/schemas/Municipality'
        prefectures:
          type: array
          items:
            $ref: '#/components/schemas/Prefecture'
      required:
      - courses
      - municipalities
      - prefectures
      - version
    CatalogueVersion:
      type: object
      properties:
        version:
          type: string
          format: date-time
          description: The time of the last published change, in UTC.
      required:
      - version
    ComponentHealth:
      type: object
      properties:
        name:
          type: string
        lastSuccessAt:
          type: string
          format: date-time
          nullable: true
        hasOutage:
          type: boolean
      required:
      - hasOutage
      - lastSuccessAt
      - name
    Course:
      type: object
      properties:
        id:
          type: string
          maxLength: 16
        name:
          type: string
          maxLength: 100
        nameKana:
          type: string
          maxLength: 200
        nameEn:
          type: string
          maxLength: 200
        prefectureCode:
          type: integer
          maximum: 47
          minimum: 1
        address:
          type: string
          nullable: true
          maxLength: 200
        lat:
          type: number
          format: double
          maximum: 47.6
          minimum: 22.4
        lon:
          type: number
          format: double
          maximum: 150.0
          minimum: 120.0
        entranceLat:
          type: number
          format: double
          maximum: 47.6
          minimum: 22.4
          nullable: true
        entranceLon:
          type: number
          format: double
          maximum: 150.0
          minimum: 120.0
          nullable: true
        bounds:
          type: array
          items:
            type: number
            format: double
            maximum: 180
            minimum: -180
          nullable: true
          description: South, west, north, east.
          maxItems: 4
          minItems: 4
        osmRef:
          type: string
          nullable: true
          maxLength: 40
        isClosed:
          type: boolean
        holes:
          type: array
          items:
            $ref: '#/components/schemas/Hole'
      required:
      - address
      - bounds
      - entranceLat
      - entranceLon
      - holes
      - id
      - isClosed
      - lat
      - lon
      - name
      - nameEn
      - nameKana
      - osmRef
      - prefectureCode
    Error:
      type: object
      properties:
        code:
          enum:
          - invalid_parameter
          - not_found
          - method_not_allowed
          - rate_limited
          - internal_error
          - source_unavailable
          - database_unavailable
          type: string
        message:
          type: string
      required:
      - code
      - message
    ForecastSet:
      type: object
      properties:
        targetType:
          enum:
          - course
          - municipality
          type: string
        targetId:
          type: string
        model:
          enum:
          - short
          - extended
          type: string
        stepHours:
          enum:
          - 1
          - 3
          type: integer
        issuedAt:
          type: string
          format: date-time
          nullable: true
          description: The model run, if the source states it.
        fetchedAt:
          type: string
          format: date-time
          description: When the server read the source.
        fallbackModelStartTime:
          type: string
          format: date-time
          nullable: true
          description: The first hour of a short forecast that comes from ECMWF IFS,
            not JMA MSM.
        steps:
          type: array
          items:
            $ref: '#/components/schemas/ForecastStep'
          description: Ascending from 00:00 today. An hour without values is omitted.
      required:
      - fallbackModelStartTime
      - fetchedAt
      - issuedAt
      - model
      - stepHours
      - steps
      - targetId
      - targetType
    ForecastStep:
      type: object
      properties:
        time:
          type: string
          format: date-time
          description: The start of the step, with offset +09:00.
        symbol:
          enum:
          - clear
          - partly_cloudy
          - cloudy
          - fog
          - light_rain
          - rain
          - heavy_rain
          - snow
          - thunderstorm
          type: string
        tempC:
          type: number
          format: double
        precipMm:
          type: number
          format: double
          minimum: 0
        precipProb:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
        windMs:
          type: number
          format: double
          minimum: 0
        windFromDeg:
          type: integer
          maximum: 359
          minimum: 0
        gustMs:
          type: number
          format: double
          minimum: 0
          nullable: true
        apparentTempC:
          type: number
          format: double
          nullable: true
        humidityPercent:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
        wbgtC:
          type: number
          format: double
          nullable: true
      required:
      - apparentTempC
      - gustMs
      - humidityPercent
      - precipMm
      - precipProb
      - symbol
      - tempC
      - time
      - wbgtC
      - windFromDeg
      - windMs
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          - degraded
          - unavailable
          type: string
        isDatabaseAvailable:
          type: boolean
        isCacheAvailable:
          type: boolean
        sources:
          type: array
          items:
            $ref: '#/components/schemas/ComponentHealth'
        jobs:
          type: array
          items:
            $ref: '#/components/schemas/ComponentHealth'
      required:
      - isCacheAvailable
      - isDatabaseAvailable
      - jobs
      - sources
      - status
    Hole:
      type: object
      properties:
        section:
          type: string
          nullable: true
          maxLength: 40
        number:
          type: integer
          maximum: 27
          minimum: 1
        par:
          type: integer
          maximum: 32767
          minimum: 0
          nullable: true
        teeLat:
          type: number
          format: double
          maximum: 47.6
          minimum: 22.4
        teeLon:
          type: number
          format: double
          maximum: 150.0
          minimum: 120.0
        greenLat:
          type: number
          format: double
          maximum: 47.6
          minimum: 22.4
        greenLon:
          type: number
          format: double
          maximum: 150.0
          minimum: 120.0
      required:
      - greenLat
      - greenLon
      - number
      - par
      - section
      - teeLat
      - teeLon
    Municipality:
      type: object
      properties:
        code:
          type: string
          pattern: ^[0-9]{6}$
        name:
          type: string
          maxLength: 100
        nameKana:
          type: string
          maxLength: 200
        nameEn:
          type: string
          maxLength: 200
        prefectureCode:
          type: integer
          maximum: 47
          minimum: 1
        officeLat:
          type: number
          format: double
          maximum: 47.6
          minimum: 22.4
        officeLon:
          type: number
          format: double
          maximum: 150.0
          minimum: 120.0
      required:
      - code
      - name
      - nameEn
      - nameKana
      - officeLat
      - officeLon
      - prefectureCode
    Observation:
      type: object
      properties:
        stationId:
          type: string
        name:
          type: string
        nameEn:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        elevationM:
          type: number
          format: double
        distanceKm:
          type: number
          format: double
        observedAt:
          type: string
          format: date-time
        tempC:
          type: number
          format: double
          nullable: true
        windMs:
          type: number
          format: double
          nullable: true
        windFromDeg:
          type: number
          format: double
          nullable: true
          description: Also null when calm.
        precipMm1h:
          type: number
          format: double
          nullable: true
      required:
      - distanceKm
      - elevationM
      - lat
      - lon
      - name
      - nameEn
      - observedAt
      - precipMm1h
      - stationId
      - tempC
      - windFromDeg
      - windMs
    Prefecture:
      type: object
      properties:
        code:
          type: integer
          maximum: 47
          minimum: 1
        name:
          type: string
          maxLength: 20
        nameKana:
          type: string
          maxLength: 40
        nameEn:
          type: string
          maxLength: 40
        region:
          type: string
          maxLength: 20
      required:
      - code
      - name
      - nameEn
      - nameKana
      - region
    RadarFrame:
      type: object
      properties:
        time:
          type: string
          format: date-time
        kind:
          enum:
          - observed
          - forecast
          type: string
        measure:
          enum:
          - intensity
          - hourly_total
          type: string
          description: An hourly total covers the hour before `time`.
        tileUrlTemplate:
          type: string
          readOnly: true
        lightningTileUrlTemplate:
          type: string
          nullable: true
          readOnly: true
      required:
      - kind
      - lightningTileUrlTemplate
      - measure
      - tileUrlTemplate
      - time
    RadarIntensity:
      type: object
      properties:
        time:
          type: string
          format: date-time
        kind:
          enum:
          - observed
          - forecast
          type: string
        measure:
          enum:
          - intensity
          - hourly_total
          type: string
        intensityClass:
          type: integer
          maximum: 8
          minimum: 0
          nullable: true
          description: 0 is dry and 1 is under 1 mm/h; 2 to 8 start at 1, 5, 10, 20,
            30, 50 and 80 mm/h. Null is unknown.
      required:
      - intensityClass
      - kind
      - measure
      - time
