openapi: 3.1.0
info:
  title: Countersign
  version: '1'
  description: The API of the Countersign residency logbook.
paths:
  /api/admin-log:
    get:
      operationId: listAdminLog
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      tags:
      - admin-log
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAdminLogEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/appraisals:
    get:
      operationId: listAppraisals
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: quarter
        schema:
          type: integer
          maximum: 4
          minimum: 1
      - in: query
        name: resident_id
        schema:
          type: string
          format: uuid
      - in: query
        name: year
        schema:
          type: integer
          maximum: 2100
          minimum: 2000
      tags:
      - appraisals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAppraisalList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createAppraisal
      tags:
      - appraisals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAppraisalRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appraisal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/appraisals/{appraisal_id}:
    get:
      operationId: getAppraisal
      parameters:
      - in: path
        name: appraisal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appraisals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appraisal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateAppraisal
      parameters:
      - in: path
        name: appraisal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appraisals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAppraisalContentRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appraisal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/appraisals/by-quarter:
    get:
      operationId: getQuarterAppraisals
      parameters:
      - in: query
        name: quarter
        schema:
          type: integer
          maximum: 4
          minimum: 1
      - in: query
        name: year
        schema:
          type: integer
          maximum: 2100
          minimum: 2000
      tags:
      - appraisals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuarterAppraisals'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/appraisals/by-resident:
    get:
      operationId: getResidentAppraisals
      parameters:
      - in: query
        name: resident_id
        schema:
          type: string
          format: uuid
      tags:
      - appraisals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResidentAppraisals'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/auth/change-password:
    post:
      operationId: changePassword
      description: Ends every session of the user, and returns a new one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/auth/login:
    post:
      operationId: createSession
      description: A view that needs no session and ignores the Authorization header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/auth/logout:
    post:
      operationId: revokeSession
      description: A view that needs no session and ignores the Authorization header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/auth/refresh:
    post:
      operationId: createAccessToken
      description: A view that needs no session and ignores the Authorization header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/auth/register:
    post:
      operationId: startRegistration
      description: A view that needs no session and ignores the Authorization header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Registration'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/auth/request-password-reset:
    post:
      operationId: requestPasswordReset
      description: A view that needs no session and ignores the Authorization header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/auth/resend-code:
    post:
      operationId: resendRegistrationCode
      description: A view that needs no session and ignores the Authorization header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegistrationRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/auth/reset-password:
    post:
      operationId: resetPassword
      description: A view that needs no session and ignores the Authorization header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/auth/verify-code:
    post:
      operationId: completeRegistration
      description: A view that needs no session and ignores the Authorization header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerificationRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/college/overview:
    get:
      operationId: getCollegeOverview
      tags:
      - college
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CollegeOverview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/college/privacy-contact:
    put:
      operationId: setPrivacyContact
      tags:
      - college
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrivacyContactRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/College'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/colleges:
    get:
      operationId: listColleges
      tags:
      - colleges
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/College'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/colleges/{college_id}/departments:
    get:
      operationId: listDepartments
      parameters:
      - in: path
        name: college_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - colleges
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Department'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/competencies:
    get:
      operationId: listCompetencies
      parameters:
      - in: query
        name: resident_id
        schema:
          type: string
          format: uuid
      tags:
      - competencies
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModuleProgress'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/dashboard:
    get:
      operationId: getDashboard
      tags:
      - dashboard
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/dashboard/unready-residents:
    get:
      operationId: getUnreadyResidents
      description: Final-year residents who are not ready. It counts competencies,
        so the dashboard omits it.
      tags:
      - dashboard
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadyResidents'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/departments:
    get:
      operationId: listDepartmentDetails
      tags:
      - departments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DepartmentDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createDepartment
      tags:
      - departments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewDepartmentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DepartmentDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/departments/{department_id}:
    get:
      operationId: getDepartment
      parameters:
      - in: path
        name: department_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - departments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DepartmentDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: renameDepartment
      parameters:
      - in: path
        name: department_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - departments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DepartmentNameRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DepartmentDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteDepartment
      parameters:
      - in: path
        name: department_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - departments
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/departments/{department_id}/hod:
    put:
      operationId: appointHod
      parameters:
      - in: path
        name: department_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - departments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HodAppointmentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DepartmentDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/departments/{department_id}/specialties:
    get:
      operationId: listOfferedSpecialties
      parameters:
      - in: path
        name: department_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - departments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Specialty'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/departments/{department_id}/specialties/{specialty_id}:
    put:
      operationId: offerSpecialty
      parameters:
      - in: path
        name: department_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: specialty_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - departments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DepartmentDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: withdrawSpecialty
      parameters:
      - in: path
        name: department_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: specialty_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - departments
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/device-token:
    put:
      operationId: saveDeviceToken
      description: Registers this session's device for push messages, until the session
        ends.
      tags:
      - device-token
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceTokenRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteDeviceToken
      tags:
      - device-token
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/drp-postings:
    get:
      operationId: listDrpPostings
      description: A resident's DRP postings, latest first.
      parameters:
      - in: query
        name: resident_id
        schema:
          type: string
          format: uuid
      tags:
      - drp-postings
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DrpPosting'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createDrpPosting
      description: A resident's DRP postings, latest first.
      tags:
      - drp-postings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewDrpPostingRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DrpPosting'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/drp-postings/{period_id}:
    get:
      operationId: getDrpPosting
      description: One DRP posting.
      parameters:
      - in: path
        name: period_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - drp-postings
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DrpPosting'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateDrpPosting
      description: One DRP posting.
      parameters:
      - in: path
        name: period_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - drp-postings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDrpPostingUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DrpPosting'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteDrpPosting
      description: One DRP posting.
      parameters:
      - in: query
        name: mutation_id
        schema:
          type: string
          format: uuid
      - in: path
        name: period_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: revision
        schema:
          type: integer
          maximum: 2147483647
          minimum: 1
        description: If the record has another revision, the answer is 409.
      tags:
      - drp-postings
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/entries:
    get:
      operationId: listEntries
      parameters:
      - in: query
        name: competency_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      - in: query
        name: ordering
        schema:
          enum:
          - newest
          - oldest
          type: string
          default: newest
          minLength: 1
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: resident_id
        schema:
          type: string
          format: uuid
      - in: query
        name: role
        schema:
          enum:
          - observed
          - assisted
          - performed
          type: string
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - draft
            - submitted
            - returned
            - verified
            type: string
      - in: query
        name: type
        schema:
          type: array
          items:
            enum:
            - case_presentation
            - journal_club
            - seminar
            - grand_rounds
            - teaching
            - procedure
            - diagnostic
            type: string
      tags:
      - entries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createEntry
      tags:
      - entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewEntryRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/entries/{entry_id}:
    get:
      operationId: getEntry
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateEntry
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEntryUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteEntry
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: mutation_id
        schema:
          type: string
          format: uuid
      - in: query
        name: revision
        schema:
          type: integer
          maximum: 2147483647
          minimum: 1
        description: If the record has another revision, the answer is 409.
      tags:
      - entries
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/entries/{entry_id}/attachment:
    get:
      operationId: downloadAttachment
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
            image/jpeg:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: uploadAttachment
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AttachmentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteAttachment
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: mutation_id
        schema:
          type: string
          format: uuid
      - in: query
        name: revision
        schema:
          type: integer
          maximum: 2147483647
          minimum: 1
        description: If the record has another revision, the answer is 409.
      tags:
      - entries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/entries/{entry_id}/reopen:
    post:
      operationId: reopenEntry
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EntryReopeningRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/entries/{entry_id}/return:
    post:
      operationId: returnEntry
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EntryReturnRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/entries/{entry_id}/submit:
    post:
      operationId: submitEntry
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordMutationRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/entries/{entry_id}/thread:
    get:
      operationId: getEntryThread
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ThreadItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/entries/{entry_id}/verify:
    post:
      operationId: verifyEntry
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EntryVerificationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/entries/{entry_id}/withdraw:
    post:
      operationId: withdrawEntry
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordMutationRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/entries/bulk-verify:
    post:
      operationId: bulkVerifyEntries
      tags:
      - entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkVerificationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BulkVerificationResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/exam-readiness:
    get:
      operationId: getExamReadiness
      parameters:
      - in: query
        name: resident_id
        schema:
          type: string
          format: uuid
      tags:
      - exam-readiness
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExamReadiness'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/export:
    post:
      operationId: exportLogbook
      description: A view whose response takes seconds of CPU time, and so has a tighter
        rate limit.
      tags:
      - exports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExportOptionsRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/exports:
    get:
      operationId: listExports
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: resident_id
        schema:
          type: string
          format: uuid
      tags:
      - exports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLogbookExportList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/exports/{export_id}/revoke:
    post:
      operationId: revokeExport
      parameters:
      - in: path
        name: export_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/exports/compliance-report:
    get:
      operationId: exportComplianceReport
      description: A view whose response takes seconds of CPU time, and so has a tighter
        rate limit.
      tags:
      - exports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/exports/preview:
    get:
      operationId: getExportPreview
      parameters:
      - in: query
        name: end_date
        schema:
          type: string
          format: date
      - in: query
        name: resident_id
        schema:
          type: string
          format: uuid
      - in: query
        name: start_date
        schema:
          type: string
          format: date
      tags:
      - exports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/exports/records:
    get:
      operationId: exportRecords
      description: A view whose response takes seconds of CPU time, and so has a tighter
        rate limit.
      tags:
      - exports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/feedback:
    get:
      operationId: listFeedback
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: resident_id
        schema:
          type: string
          format: uuid
      - in: query
        name: target_id
        schema:
          type: string
          format: uuid
      - in: query
        name: target_type
        schema:
          enum:
          - entry
          - thesis_item
          type: string
          minLength: 1
      tags:
      - feedback
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFeedbackList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createFeedback
      tags:
      - feedback
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewFeedbackRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feedback'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/feedback/phrases:
    get:
      operationId: getFeedbackPhrases
      tags:
      - feedback
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedbackPhrases'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/health:
    get:
      operationId: getHealth
      description: Answers 200 when the server can reach its database.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/me:
    get:
      operationId: getAccount
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/me/close:
    post:
      operationId: closeAccount
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountClosureRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountClosure'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/me/profile:
    put:
      operationId: saveProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/modules:
    get:
      operationId: listModules
      tags:
      - modules
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ModuleSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/modules/{specialty_id}:
    get:
      operationId: getModule
      parameters:
      - in: path
        name: specialty_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - modules
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Module'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/modules/{specialty_id}/dataset-import:
    post:
      operationId: importModuleDataset
      parameters:
      - in: path
        name: specialty_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - modules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/modules/{specialty_id}/export:
    get:
      operationId: exportModule
      parameters:
      - in: path
        name: specialty_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - modules
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/modules/{specialty_id}/file-import:
    post:
      operationId: importModuleFile
      parameters:
      - in: path
        name: specialty_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - modules
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ModuleFileImportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/modules/{specialty_id}/items:
    post:
      operationId: createModuleItem
      parameters:
      - in: path
        name: specialty_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - modules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewModuleItemRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModuleItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/modules/{specialty_id}/items/{item_id}:
    patch:
      operationId: updateModuleItem
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: specialty_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - modules
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedModuleItemUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModuleItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteModuleItem
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: specialty_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - modules
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/monthly-verifications:
    get:
      operationId: listMonths
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: month
        schema:
          type: string
          format: date
        description: Any day of the month.
      - in: query
        name: needs_my_sign_off
        schema:
          type:
          - boolean
          - 'null'
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: resident_id
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          enum:
          - pending
          - done
          type: string
          minLength: 1
      tags:
      - monthly-verifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMonthList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/monthly-verifications/{month_id}:
    get:
      operationId: getMonthDetail
      parameters:
      - in: path
        name: month_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - monthly-verifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MonthDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/monthly-verifications/sign-off:
    post:
      operationId: signOffMonths
      tags:
      - monthly-verifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MonthSignOffRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MonthSignOffResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/monthly-verifications/summary:
    get:
      operationId: getMonthSummary
      parameters:
      - in: query
        name: resident_id
        schema:
          type: string
          format: uuid
      tags:
      - monthly-verifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MonthSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/notifications:
    get:
      operationId: listNotifications
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: unread
        schema:
          type: boolean
          default: false
        description: Lists only unread notifications.
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/notifications/{notification_id}:
    patch:
      operationId: updateNotification
      parameters:
      - in: path
        name: notification_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/notifications/mark-all-read:
    post:
      operationId: markAllNotificationsRead
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkAllReadRequest'
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/notifications/unread-count:
    get:
      operationId: getUnreadCount
      tags:
      - notifications
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/people:
    get:
      operationId: listPeople
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: department_id
        schema:
          type: string
          format: uuid
      - in: query
        name: group
        schema:
          enum:
          - waiting
          - residents
          - faculty
          - without_guide
          - invited
          - admins
          - declined
          - disabled
          type: string
          minLength: 1
      - in: query
        name: guide_id
        schema:
          type: string
          format: uuid
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      tags:
      - people
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPersonList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/people/{person_id}:
    get:
      operationId: getPerson
      parameters:
      - in: path
        name: person_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - people
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Person'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: correctPerson
      parameters:
      - in: path
        name: person_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPersonCorrectionRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Person'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/people/{person_id}/approve:
    post:
      operationId: approvePerson
      parameters:
      - in: path
        name: person_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApprovalRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Person'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/people/{person_id}/decline:
    post:
      operationId: declinePerson
      parameters:
      - in: path
        name: person_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeclineRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Person'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/people/{person_id}/disable:
    post:
      operationId: disablePerson
      parameters:
      - in: path
        name: person_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DisableRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Person'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/people/{person_id}/enable:
    post:
      operationId: enablePerson
      parameters:
      - in: path
        name: person_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - people
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Person'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/people/{person_id}/move-residents:
    post:
      operationId: moveResidents
      parameters:
      - in: path
        name: person_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResidentMoveRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/people/{person_id}/resend-invitation:
    post:
      operationId: resendInvitation
      parameters:
      - in: path
        name: person_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - people
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Person'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/people/counts:
    get:
      operationId: countPeople
      parameters:
      - in: query
        name: department_id
        schema:
          type: string
          format: uuid
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      tags:
      - people
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PeopleCounts'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/people/invite-admin:
    post:
      operationId: inviteAdmin
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminInvitationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Person'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/people/link-co-guide:
    post:
      operationId: linkCoGuide
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FacultyLinkRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/people/link-guide:
    post:
      operationId: linkGuide
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FacultyLinkRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/people/unlink-co-guide:
    post:
      operationId: unlinkCoGuide
      tags:
      - people
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FacultyLinkRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/push-messages:
    get:
      operationId: listPushMessages
      description: Lists up to 20 messages of this session's device. Each repeats
        until acknowledged.
      tags:
      - push-messages
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Notification'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/push-messages/acknowledge:
    post:
      operationId: acknowledgePushMessages
      tags:
      - push-messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushAcknowledgementRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/residents/{resident_id}:
    get:
      operationId: getResidentOverview
      parameters:
      - in: path
        name: resident_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - residents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ResidentOverview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/residents/{resident_id}/quarters/{year}/{quarter}:
    get:
      operationId: getQuarterDetail
      parameters:
      - in: path
        name: quarter
        schema:
          type: integer
        required: true
      - in: path
        name: resident_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: year
        schema:
          type: integer
        required: true
      tags:
      - residents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuarterDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/reviews:
    get:
      operationId: listReviewQueue
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: month
        schema:
          type: string
          format: date
        description: Any day of the month.
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: resident_id
        schema:
          type: string
          format: uuid
      - in: query
        name: type
        schema:
          enum:
          - case_presentation
          - journal_club
          - seminar
          - grand_rounds
          - teaching
          - procedure
          - diagnostic
          type: string
          minLength: 1
      tags:
      - reviews
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReviewItemList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/reviews/{entry_id}:
    get:
      operationId: getReviewItem
      parameters:
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reviews
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/reviews/summary:
    get:
      operationId: getQueueSummary
      parameters:
      - in: query
        name: month
        schema:
          type: string
          format: date
        description: Any day of the month.
      - in: query
        name: resident_id
        schema:
          type: string
          format: uuid
      - in: query
        name: type
        schema:
          enum:
          - case_presentation
          - journal_club
          - seminar
          - grand_rounds
          - teaching
          - procedure
          - diagnostic
          type: string
          minLength: 1
      tags:
      - reviews
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QueueSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/roster/import:
    post:
      operationId: importRoster
      tags:
      - roster
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/FileImportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportReport'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/roster/template:
    get:
      operationId: getRosterTemplate
      tags:
      - roster
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/rotations:
    get:
      operationId: listRotations
      description: A resident's rotations and leave, latest first.
      parameters:
      - in: query
        name: resident_id
        schema:
          type: string
          format: uuid
      tags:
      - rotations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Rotation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createRotation
      description: A resident's rotations and leave, latest first.
      tags:
      - rotations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewRotationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Rotation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/rotations/{period_id}:
    get:
      operationId: getRotation
      description: One rotation or period of leave.
      parameters:
      - in: path
        name: period_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rotations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Rotation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateRotation
      description: One rotation or period of leave.
      parameters:
      - in: path
        name: period_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rotations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRotationUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Rotation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteRotation
      description: One rotation or period of leave.
      parameters:
      - in: query
        name: mutation_id
        schema:
          type: string
          format: uuid
      - in: path
        name: period_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: revision
        schema:
          type: integer
          maximum: 2147483647
          minimum: 1
        description: If the record has another revision, the answer is 409.
      tags:
      - rotations
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/specialties:
    get:
      operationId: listSpecialties
      tags:
      - specialties
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Specialty'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/thesis-items:
    get:
      operationId: listThesisItems
      parameters:
      - in: query
        name: awaiting_review
        schema:
          type: boolean
          default: false
        description: Only items without a decision, longest waiting first.
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: resident_id
        schema:
          type: string
          format: uuid
      tags:
      - thesis-items
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedThesisItemList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createThesisItem
      tags:
      - thesis-items
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NewThesisItemRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThesisItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/thesis-items/{item_id}:
    get:
      operationId: getThesisItem
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - thesis-items
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThesisItemDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateThesisItem
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - thesis-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedThesisItemContentRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThesisItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteThesisItem
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - thesis-items
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/thesis-items/{item_id}/accept:
    post:
      operationId: acceptThesisItem
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - thesis-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ThesisAcceptanceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThesisItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/thesis-items/{item_id}/archive:
    post:
      operationId: archiveThesisItem
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - thesis-items
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThesisItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/thesis-items/{item_id}/revise:
    post:
      operationId: requestThesisRevision
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - thesis-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ThesisRevisionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThesisItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/thesis-items/{item_id}/versions:
    post:
      operationId: createThesisVersion
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - thesis-items
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NewThesisVersionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThesisItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /api/thesis-items/{item_id}/versions/{number}/file:
    get:
      operationId: downloadThesisVersion
      parameters:
      - in: path
        name: item_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: number
        schema:
          type: integer
        required: true
      tags:
      - thesis-items
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
            image/jpeg:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
components:
  schemas:
    AccessToken:
      type: object
      properties:
        access:
          type: string
      required:
      - access
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        mobile:
          type: string
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/UserRole'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/AccountStatus'
          readOnly: true
        full_name:
          type: string
          readOnly: true
        designation:
          type: string
          readOnly: true
        college:
          oneOf:
          - $ref: '#/components/schemas/College'
          - type: 'null'
        department:
          oneOf:
          - $ref: '#/components/schemas/Department'
          - type: 'null'
        resident_profile:
          oneOf:
          - $ref: '#/components/schemas/ResidentProfile'
          - type: 'null'
        approved_at:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        decline_reason:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - approved_at
      - college
      - created_at
      - decline_reason
      - department
      - designation
      - email
      - full_name
      - id
      - mobile
      - resident_profile
      - role
      - status
      - updated_at
    AccountClosure:
      type: object
      properties:
        is_erased:
          type: boolean
          readOnly: true
      required:
      - is_erased
    AccountClosureRequest:
      type: object
      properties:
        password:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 200
      required:
      - password
    AccountStatus:
      enum:
      - pending_link
      - active
      - disabled
      type: string
    AdminInvitationRequest:
      type: object
      properties:
        full_name:
          type: string
          minLength: 1
          maxLength: 200
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
      - full_name
    AdminLogEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        actor_name:
          type: string
          readOnly: true
        description:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - actor_name
      - created_at
      - description
      - id
    Appraisal:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        resident_id:
          type: string
          format: uuid
        hod_id:
          type: string
          format: uuid
        hod_name:
          type: string
          readOnly: true
        year:
          type: integer
          readOnly: true
        quarter:
          type: integer
          readOnly: true
        knowledge:
          type:
          - integer
          - 'null'
          readOnly: true
        skills:
          type:
          - integer
          - 'null'
          readOnly: true
        attitude:
          type:
          - integer
          - 'null'
          readOnly: true
        communication:
          type:
          - integer
          - 'null'
          readOnly: true
        aetcom_score:
          type:
          - integer
          - 'null'
          readOnly: true
        remarks:
          type: string
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/AppraisalStatus'
          readOnly: true
        submitted_at:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - aetcom_score
      - attitude
      - communication
      - created_at
      - hod_id
      - hod_name
      - id
      - knowledge
      - quarter
      - remarks
      - resident_id
      - skills
      - status
      - submitted_at
      - updated_at
      - year
    AppraisalStatus:
      enum:
      - draft
      - submitted
      type: string
    ApprovalRequest:
      type: object
      properties:
        guide_id:
          type:
          - string
          - 'null'
          format: uuid
        as_hod:
          type: boolean
        updated_at:
          type: string
          format: date-time
          description: If the person has another `updated_at`, the answer is 409.
    AttachmentRequest:
      type: object
      properties:
        mutation_id:
          type: string
          format: uuid
        revision:
          type: integer
          maximum: 2147483647
          minimum: 1
          description: If the record has another revision, the answer is 409.
        file:
          type: string
          format: binary
      required:
      - file
    BulkVerificationRequest:
      type: object
      properties:
        mutation_id:
          type: string
          format: uuid
        entries:
          type: array
          items:
            $ref: '#/components/schemas/EntryRevisionRequest'
          maxItems: 2000
        score:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
      required:
      - entries
    BulkVerificationResult:
      type: object
      properties:
        verified_count:
          type: integer
        done_month_count:
          type: integer
        changed_entries:
          type: array
          items:
            $ref: '#/components/schemas/ChangedEntry'
          description: These were left as they are.
      required:
      - changed_entries
      - done_month_count
      - verified_count
    CalendarMonthCounts:
      type: object
      properties:
        total_count:
          type: integer
        done_count:
          type: integer
        overdue_count:
          type: integer
        unsigned_count:
          type: integer
          description: Those that need the user's sign-off.
        month:
          type: string
          format: date
      required:
      - done_count
      - month
      - overdue_count
      - total_count
      - unsigned_count
    CategoryProgress:
      type: object
      properties:
        required:
          type: integer
        achieved:
          type: integer
          description: Verified entries.
        pending:
          type: integer
          description: Submitted entries.
        category:
          $ref: '#/components/schemas/CompetencyCategory'
      required:
      - achieved
      - category
      - pending
      - required
    ChangedEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        activity_date:
          type: string
          format: date
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/EntryStatus'
          readOnly: true
        revision:
          type: integer
          readOnly: true
          description: Increases with every change.
      required:
      - activity_date
      - id
      - revision
      - status
      - title
    CodeVerificationRequest:
      type: object
      properties:
        registration_id:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          maxLength: 6
      required:
      - code
      - registration_id
    College:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        state:
          type: string
          readOnly: true
        privacy_contact:
          type: string
          readOnly: true
      required:
      - id
      - name
      - privacy_contact
      - state
    CollegeOverview:
      type: object
      properties:
        setup:
          $ref: '#/components/schemas/CollegeSetup'
        people_counts:
          $ref: '#/components/schemas/PeopleCounts'
        department_count:
          type: integer
        waiting_people:
          type: array
          items:
            $ref: '#/components/schemas/Person'
          description: The first few.
        residents_without_guide:
          type: array
          items:
            $ref: '#/components/schemas/Person'
          description: The first few.
        departments_without_hod:
          type: array
          items:
            $ref: '#/components/schemas/Department'
        recent_actions:
          type: array
          items:
            $ref: '#/components/schemas/AdminLogEntry'
      required:
      - department_count
      - departments_without_hod
      - people_counts
      - recent_actions
      - residents_without_guide
      - setup
      - waiting_people
    CollegeSetup:
      type: object
      properties:
        has_specialty:
          type: boolean
        has_people:
          type: boolean
        has_hod:
          type: boolean
        has_guide_link:
          type: boolean
        has_privacy_contact:
          type: boolean
      required:
      - has_guide_link
      - has_hod
      - has_people
      - has_privacy_contact
      - has_specialty
    Competency:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        title:
          type: string
        category:
          $ref: '#/components/schemas/CompetencyCategory'
        count_source:
          $ref: '#/components/schemas/CountSource'
        is_active:
          type: boolean
        counts:
          $ref: '#/components/schemas/CompetencyCounts'
        is_complete:
          type: boolean
        use_count:
          type: integer
          description: Linked entries that the user may list.
        last_used_at:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - category
      - code
      - count_source
      - counts
      - id
      - is_active
      - is_complete
      - last_used_at
      - title
      - use_count
    CompetencyCategory:
      enum:
      - knowledge
      - skill
      - procedure
      - diagnostic
      type: string
    CompetencyCounts:
      type: object
      properties:
        observed:
          $ref: '#/components/schemas/ProgressCount'
        assisted:
          $ref: '#/components/schemas/ProgressCount'
        performed:
          $ref: '#/components/schemas/ProgressCount'
        sessions:
          $ref: '#/components/schemas/ProgressCount'
      required:
      - assisted
      - observed
      - performed
      - sessions
    CountSource:
      enum:
      - curriculum
      - default
      - starter
      - college
      type: string
    CourseWeek:
      type: object
      properties:
        week_start:
          type: string
          format: date
        entry_count:
          type: integer
          description: Entries beyond draft.
        status:
          $ref: '#/components/schemas/WeekStatus'
      required:
      - entry_count
      - status
      - week_start
    Dashboard:
      type: object
      description: Only the key of the user's role has a value.
      properties:
        resident:
          oneOf:
          - $ref: '#/components/schemas/ResidentDashboard'
          - type: 'null'
        faculty:
          oneOf:
          - $ref: '#/components/schemas/FacultyDashboard'
          - type: 'null'
      required:
      - faculty
      - resident
    DeclineRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 4000
      required:
      - reason
    Department:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
      required:
      - id
      - name
    DepartmentDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        specialties:
          type: array
          items:
            $ref: '#/components/schemas/Specialty'
          readOnly: true
        hod:
          oneOf:
          - $ref: '#/components/schemas/DepartmentFaculty'
          - type: 'null'
          readOnly: true
        faculty:
          type: array
          items:
            $ref: '#/components/schemas/DepartmentFaculty'
          description: Active faculty, with the HOD.
        resident_count:
          type: integer
          description: Active residents.
        person_count:
          type: integer
          description: Accounts of any role and status.
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - faculty
      - hod
      - id
      - name
      - person_count
      - resident_count
      - specialties
      - updated_at
    DepartmentFaculty:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        full_name:
          type: string
          readOnly: true
        designation:
          type: string
          readOnly: true
        resident_count:
          type: integer
          description: The active residents whom they guide.
      required:
      - designation
      - full_name
      - id
      - resident_count
    DepartmentNameRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - name
    DevicePlatform:
      enum:
      - android
      - ios
      - web
      type: string
    DeviceTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 500
        platform:
          $ref: '#/components/schemas/DevicePlatform'
      required:
      - platform
      - token
    DisableRequest:
      type: object
      properties:
        successor_id:
          type:
          - string
          - 'null'
          format: uuid
          description: The new guide of the person's residents.
    DrpPosting:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        resident_id:
          type: string
          format: uuid
        start_date:
          type: string
          format: date
          readOnly: true
        end_date:
          type: string
          format: date
          readOnly: true
        notes:
          type: string
          readOnly: true
        status:
          $ref: '#/components/schemas/PostingStatus'
        revision:
          type: integer
          readOnly: true
          description: Increases with every change.
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
        district:
          type: string
          readOnly: true
        facility:
          type: string
          readOnly: true
        supervisor_name:
          type: string
          readOnly: true
      required:
      - created_at
      - district
      - end_date
      - facility
      - id
      - notes
      - resident_id
      - revision
      - start_date
      - status
      - supervisor_name
      - updated_at
    Entry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        resident_id:
          type: string
          format: uuid
        resident_name:
          type: string
        type:
          allOf:
          - $ref: '#/components/schemas/EntryType'
          readOnly: true
        activity_date:
          type: string
          format: date
          readOnly: true
        week_start:
          type: string
          format: date
          readOnly: true
        title:
          type: string
          readOnly: true
        role:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/EntryRole'
          - $ref: '#/components/schemas/Null'
        competency_id:
          type:
          - string
          - 'null'
          format: uuid
        competency_title:
          type:
          - string
          - 'null'
        patient_ref:
          type: string
          readOnly: true
        notes:
          type: string
          readOnly: true
        diagnosis:
          type: string
          readOnly: true
        supervision_level:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/SupervisionLevel'
          - $ref: '#/components/schemas/Null'
        participation_type:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/ParticipationType'
          - $ref: '#/components/schemas/Null'
        citation:
          type: string
          readOnly: true
        audience:
          type: string
          readOnly: true
        attachment_name:
          type:
          - string
          - 'null'
          readOnly: true
        attachment_content_type:
          type:
          - string
          - 'null'
          readOnly: true
        attachment_size:
          type:
          - integer
          - 'null'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/EntryStatus'
          readOnly: true
        revision:
          type: integer
          readOnly: true
          description: Increases with every change.
        submitted_at:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        withdrawn_at:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        score:
          type:
          - integer
          - 'null'
          readOnly: true
        verified_at:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        verified_by:
          type:
          - string
          - 'null'
          format: uuid
          readOnly: true
        verifier_name:
          type: string
          readOnly: true
        verifier_designation:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - activity_date
      - attachment_content_type
      - attachment_name
      - attachment_size
      - audience
      - citation
      - competency_id
      - competency_title
      - created_at
      - diagnosis
      - id
      - notes
      - participation_type
      - patient_ref
      - resident_id
      - resident_name
      - revision
      - role
      - score
      - status
      - submitted_at
      - supervision_level
      - title
      - type
      - updated_at
      - verified_at
      - verified_by
      - verifier_designation
      - verifier_name
      - week_start
      - withdrawn_at
    EntryAction:
      enum:
      - submitted
      - resubmitted
      - verified
      - bulk_verified
      - returned
      - reopened
      - withdrawn
      type: string
    EntryReopeningRequest:
      type: object
      properties:
        mutation_id:
          type: string
          format: uuid
        revision:
          type: integer
          maximum: 2147483647
          minimum: 1
          description: The revision that the reviewer saw; any other gives 409.
        reason:
          type: string
          minLength: 1
          maxLength: 4000
      required:
      - reason
      - revision
    EntryReturnRequest:
      type: object
      properties:
        mutation_id:
          type: string
          format: uuid
        revision:
          type: integer
          maximum: 2147483647
          minimum: 1
          description: The revision that the reviewer saw; any other gives 409.
        score:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
        strengths:
          type: string
          maxLength: 4000
        improvements:
          type: string
          maxLength: 4000
        comment:
          type: string
          minLength: 1
          maxLength: 4000
      required:
      - comment
      - revision
    EntryRevisionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - id
      - revision
    EntryRole:
      enum:
      - observed
      - assisted
      - performed
      type: string
    EntryStatus:
      enum:
      - draft
      - submitted
      - returned
      - verified
      type: string
    EntryStatusCounts:
      type: object
      properties:
        draft:
          type: integer
        submitted:
          type: integer
        returned:
          type: integer
        verified:
          type: integer
      required:
      - draft
      - returned
      - submitted
      - verified
    EntryType:
      enum:
      - case_presentation
      - journal_club
      - seminar
      - grand_rounds
      - teaching
      - procedure
      - diagnostic
      type: string
    EntryVerificationRequest:
      type: object
      properties:
        mutation_id:
          type: string
          format: uuid
        revision:
          type: integer
          maximum: 2147483647
          minimum: 1
          description: The revision that the reviewer saw; any other gives 409.
        score:
          type: integer
          maximum: 5
          minimum: 1
        strengths:
          type: string
          maxLength: 4000
        improvements:
          type: string
          maxLength: 4000
        comment:
          type: string
          maxLength: 4000
      required:
      - revision
      - score
    EntryWriteStatus:
      enum:
      - draft
      - submitted
      type: string
    ErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: string
      required:
      - code
      - fields
      - message
    ExamReadiness:
      type: object
      properties:
        is_ready:
          type: boolean
        met_count:
          type: integer
        course_end_date:
          type: string
          format: date
        requirements:
          type: array
          items:
            $ref: '#/components/schemas/Requirement'
        pace:
          oneOf:
          - $ref: '#/components/schemas/Pace'
          - type: 'null'
          description: Null without a competency module.
      required:
      - course_end_date
      - is_ready
      - met_count
      - pace
      - requirements
    ExportOptionsRequest:
      type: object
      description: The query parameter with which faculty select one resident's records.
      properties:
        resident_id:
          type: string
          format: uuid
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
        sections:
          type: array
          items:
            $ref: '#/components/schemas/ExportSection'
          default:
          - summary
          - postings
          - academic_sessions
          - procedures
          - teaching
          - thesis
          - appraisals
          - sign_offs
          maxItems: 8
          minItems: 1
    ExportPreview:
      type: object
      properties:
        resident_name:
          type: string
        admission_date:
          type: string
          format: date
        course_year:
          type: integer
        section_counts:
          type: object
          additionalProperties:
            type: integer
          description: The number of records in each section.
        submitted_count:
          type: integer
        returned_count:
          type: integer
        draft_count:
          type: integer
      required:
      - admission_date
      - course_year
      - draft_count
      - resident_name
      - returned_count
      - section_counts
      - submitted_count
    ExportSection:
      enum:
      - summary
      - postings
      - academic_sessions
      - procedures
      - teaching
      - thesis
      - appraisals
      - sign_offs
      type: string
    FacultyDashboard:
      type: object
      properties:
        residents:
          type: array
          items:
            $ref: '#/components/schemas/ResidentStanding'
          description: Most urgent first.
      required:
      - residents
    FacultyLinkRequest:
      type: object
      properties:
        resident_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
          minItems: 1
        faculty_id:
          type: string
          format: uuid
      required:
      - faculty_id
      - resident_ids
    FacultyMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        full_name:
          type: string
          readOnly: true
        designation:
          type: string
          readOnly: true
      required:
      - designation
      - full_name
      - id
    Feedback:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        target_type:
          $ref: '#/components/schemas/FeedbackTarget'
        target_id:
          type: string
          format: uuid
        thesis_version:
          type:
          - integer
          - 'null'
          readOnly: true
        thesis_decision:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/ThesisStatus'
          - $ref: '#/components/schemas/Null'
        faculty_id:
          type: string
          format: uuid
        faculty_name:
          type: string
          readOnly: true
        faculty_role_label:
          type: string
          readOnly: true
        score:
          type:
          - integer
          - 'null'
          readOnly: true
        strengths:
          type: string
          readOnly: true
        improvements:
          type: string
          readOnly: true
        comment:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - comment
      - created_at
      - faculty_id
      - faculty_name
      - faculty_role_label
      - id
      - improvements
      - score
      - strengths
      - target_id
      - target_type
      - thesis_decision
      - thesis_version
      - updated_at
    FeedbackPhrases:
      type: object
      properties:
        strengths:
          type: array
          items:
            type: string
        improvements:
          type: array
          items:
            type: string
        comment:
          type: array
          items:
            type: string
      required:
      - comment
      - improvements
      - strengths
    FeedbackTarget:
      enum:
      - entry
      - thesis_item
      type: string
    FileImportRequest:
      type: object
      properties:
        is_confirmed:
          type: boolean
          default: false
          description: If false, the response is a preview and nothing is saved.
        file:
          type: string
          format: binary
          description: A CSV or XLSX file.
      required:
      - file
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    HodAppointmentRequest:
      type: object
      properties:
        faculty_id:
          type: string
          format: uuid
      required:
      - faculty_id
    ImportOutcome:
      enum:
      - added
      - updated
      - unchanged
      - kept
      - error
      type: string
    ImportReport:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
        notices:
          type: array
          items:
            type: string
        new_departments:
          type: array
          items:
            type: string
        new_courses:
          type: array
          items:
            type: string
      required:
      - new_courses
      - new_departments
      - notices
      - rows
    ImportRequest:
      type: object
      properties:
        is_confirmed:
          type: boolean
          default: false
          description: If false, the response is a preview and nothing is saved.
    ImportRow:
      type: object
      properties:
        location:
          type: string
          description: Empty for a row of the bundled dataset.
        title:
          type: string
        detail:
          type: string
        outcome:
          $ref: '#/components/schemas/ImportOutcome'
        messages:
          type: array
          items:
            type: string
      required:
      - detail
      - location
      - messages
      - outcome
      - title
    ItemCountsBySource:
      type: object
      properties:
        curriculum:
          type: integer
        default:
          type: integer
        starter:
          type: integer
        college:
          type: integer
      required:
      - college
      - curriculum
      - default
      - starter
    LaggingItem:
      type: object
      properties:
        competency_id:
          type: string
          format: uuid
        title:
          type: string
        required_count:
          type: integer
        expected_count:
          type: integer
        achieved_count:
          type: integer
        shortfall:
          type: integer
      required:
      - achieved_count
      - competency_id
      - expected_count
      - required_count
      - shortfall
      - title
    LogbookExport:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        exporter_name:
          type: string
          readOnly: true
        start_date:
          type: string
          format: date
          readOnly: true
        end_date:
          type: string
          format: date
          readOnly: true
        entry_count:
          type: integer
          readOnly: true
        sha256:
          type: string
          readOnly: true
        authenticity_url:
          type: string
          readOnly: true
        revoked_at:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - authenticity_url
      - created_at
      - end_date
      - entry_count
      - exporter_name
      - id
      - revoked_at
      - sha256
      - start_date
      - updated_at
    MarkAllReadRequest:
      type: object
      properties:
        created_until:
          type: string
          format: date-time
          description: Notifications that were created later stay unread.
    Module:
      type: object
      properties:
        specialty:
          $ref: '#/components/schemas/Specialty'
        items:
          type: array
          items:
            $ref: '#/components/schemas/ModuleItem'
      required:
      - items
      - specialty
    ModuleFileImportRequest:
      type: object
      properties:
        is_confirmed:
          type: boolean
          default: false
          description: If false, the response is a preview and nothing is saved.
        file:
          type: string
          format: binary
          description: A CSV or XLSX file.
        replaces_edits:
          type: boolean
          default: false
          description: Whether rows overwrite items that were edited in the app.
      required:
      - file
    ModuleItem:
      type: object
      description: Needs `linked_item_ids` in its context.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        code:
          type: string
          readOnly: true
        title:
          type: string
          readOnly: true
        category:
          allOf:
          - $ref: '#/components/schemas/CompetencyCategory'
          readOnly: true
        required_observed:
          type: integer
          readOnly: true
        required_assisted:
          type: integer
          readOnly: true
        required_performed:
          type: integer
          readOnly: true
        required_sessions:
          type: integer
          readOnly: true
        is_active:
          type: boolean
          readOnly: true
        count_source:
          allOf:
          - $ref: '#/components/schemas/CountSource'
          readOnly: true
        has_entries:
          type: boolean
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - category
      - code
      - count_source
      - created_at
      - has_entries
      - id
      - is_active
      - required_assisted
      - required_observed
      - required_performed
      - required_sessions
      - title
      - updated_at
    ModuleProgress:
      type: object
      properties:
        summary:
          $ref: '#/components/schemas/ProgressSummary'
        results:
          type: array
          items:
            $ref: '#/components/schemas/Competency'
      required:
      - results
      - summary
    ModuleSummary:
      type: object
      properties:
        specialty:
          $ref: '#/components/schemas/Specialty'
        active_item_counts:
          $ref: '#/components/schemas/ItemCountsBySource'
      required:
      - active_item_counts
      - specialty
    Month:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        resident_id:
          type: string
          format: uuid
        resident_name:
          type: string
        month:
          type: string
          format: date
          readOnly: true
          description: The first day of the month.
        status:
          allOf:
          - $ref: '#/components/schemas/MonthStatus'
          readOnly: true
        pending_since:
          type:
          - string
          - 'null'
          format: date
          readOnly: true
        is_overdue:
          type: boolean
        done_at:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        hod_id:
          type:
          - string
          - 'null'
          format: uuid
        hod_name:
          type: string
          readOnly: true
        guide_signed_off_at:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        guide_name:
          type: string
          readOnly: true
        needs_my_sign_off:
          type: boolean
        submitted_count:
          type: integer
        returned_count:
          type: integer
        verified_count:
          type: integer
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - done_at
      - guide_name
      - guide_signed_off_at
      - hod_id
      - hod_name
      - id
      - is_overdue
      - month
      - needs_my_sign_off
      - pending_since
      - resident_id
      - resident_name
      - returned_count
      - status
      - submitted_count
      - updated_at
      - verified_count
    MonthAction:
      enum:
      - verified
      - guide_signed_off
      - reopened
      type: string
    MonthActivity:
      type: object
      properties:
        clinical_count:
          type: integer
        academic_count:
          type: integer
        teaching_count:
          type: integer
        verified_count:
          type: integer
        mean_score:
          type:
          - number
          - 'null'
          format: double
          description: Of the entries with a score.
        month:
          type: string
          format: date
      required:
      - academic_count
      - clinical_count
      - mean_score
      - month
      - teaching_count
      - verified_count
    MonthDetail:
      type: object
      properties:
        clinical_count:
          type: integer
        academic_count:
          type: integer
        teaching_count:
          type: integer
        verified_count:
          type: integer
        mean_score:
          type:
          - number
          - 'null'
          format: double
          description: Of the entries with a score.
        verification:
          $ref: '#/components/schemas/Month'
        guide:
          oneOf:
          - $ref: '#/components/schemas/FacultyMember'
          - type: 'null'
          description: The resident's present guide.
        missing_weeks:
          type: array
          items:
            $ref: '#/components/schemas/CourseWeek'
        history:
          type: array
          items:
            $ref: '#/components/schemas/MonthEvent'
      required:
      - academic_count
      - clinical_count
      - guide
      - history
      - mean_score
      - missing_weeks
      - teaching_count
      - verification
      - verified_count
    MonthEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        action:
          allOf:
          - $ref: '#/components/schemas/MonthAction'
          readOnly: true
        actor_id:
          type: string
          format: uuid
        actor_name:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - action
      - actor_id
      - actor_name
      - created_at
      - id
    MonthSignOffRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 2000
      required:
      - ids
    MonthSignOffResult:
      type: object
      properties:
        signed_off_count:
          type: integer
        unreviewed_months:
          type: array
          items:
            $ref: '#/components/schemas/UnreviewedMonth'
          description: These have submitted entries, and were left as they are.
      required:
      - signed_off_count
      - unreviewed_months
    MonthStatus:
      enum:
      - pending
      - done
      type: string
    MonthSummary:
      type: object
      properties:
        months:
          type: array
          items:
            $ref: '#/components/schemas/CalendarMonthCounts'
        residents:
          type: array
          items:
            $ref: '#/components/schemas/ResidentMonthCounts'
        next_verification_date:
          type:
          - string
          - 'null'
          format: date
          description: Null after the course, and in a summary of several residents.
      required:
      - months
      - next_verification_date
      - residents
    NewAppraisalRequest:
      type: object
      description: A draft may lack scores. The status `submitted` needs all five,
        and is final.
      properties:
        mutation_id:
          type: string
          format: uuid
        knowledge:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
        skills:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
        attitude:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
        communication:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
        aetcom_score:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
        remarks:
          type: string
          maxLength: 4000
        status:
          $ref: '#/components/schemas/AppraisalStatus'
        resident_id:
          type: string
          format: uuid
        year:
          type: integer
          maximum: 2100
          minimum: 2000
        quarter:
          type: integer
          maximum: 4
          minimum: 1
      required:
      - quarter
      - resident_id
      - year
    NewDepartmentRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        specialty_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
      required:
      - name
    NewDrpPostingRequest:
      type: object
      properties:
        mutation_id:
          type: string
          format: uuid
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
        notes:
          type: string
          maxLength: 4000
        district:
          type: string
          minLength: 1
          maxLength: 200
        facility:
          type: string
          minLength: 1
          maxLength: 200
        supervisor_name:
          type: string
          maxLength: 200
        id:
          type: string
          format: uuid
      required:
      - district
      - end_date
      - facility
      - start_date
    NewEntryRequest:
      type: object
      properties:
        mutation_id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/EntryType'
        activity_date:
          type: string
          format: date
        title:
          type: string
          maxLength: 200
        role:
          oneOf:
          - $ref: '#/components/schemas/EntryRole'
          - $ref: '#/components/schemas/Null'
        competency_id:
          type:
          - string
          - 'null'
          format: uuid
        patient_ref:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 4000
        diagnosis:
          type: string
          maxLength: 200
        supervision_level:
          oneOf:
          - $ref: '#/components/schemas/SupervisionLevel'
          - $ref: '#/components/schemas/Null'
        participation_type:
          oneOf:
          - $ref: '#/components/schemas/ParticipationType'
          - $ref: '#/components/schemas/Null'
        citation:
          type: string
          maxLength: 4000
        audience:
          type: string
          maxLength: 200
        status:
          allOf:
          - $ref: '#/components/schemas/EntryWriteStatus'
          description: '`submitted` also submits the entry. `draft` leaves its status
            unchanged.'
        id:
          type: string
          format: uuid
      required:
      - activity_date
      - type
    NewFeedbackRequest:
      type: object
      properties:
        mutation_id:
          type: string
          format: uuid
        score:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
        strengths:
          type: string
          maxLength: 4000
        improvements:
          type: string
          maxLength: 4000
        comment:
          type: string
          maxLength: 4000
        target_type:
          $ref: '#/components/schemas/FeedbackTarget'
        target_id:
          type: string
          format: uuid
        thesis_version:
          type: integer
          maximum: 2147483647
          minimum: 1
          description: If the thesis item has a later version, the answer is 409.
      required:
      - target_id
      - target_type
    NewModuleItemRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        category:
          $ref: '#/components/schemas/CompetencyCategory'
        required_observed:
          type: integer
          maximum: 9999
          minimum: 0
        required_assisted:
          type: integer
          maximum: 9999
          minimum: 0
        required_performed:
          type: integer
          maximum: 9999
          minimum: 0
        required_sessions:
          type: integer
          maximum: 9999
          minimum: 0
        is_active:
          type: boolean
        code:
          type: string
          description: Generated if empty.
          maxLength: 40
      required:
      - category
      - title
    NewRotationRequest:
      type: object
      properties:
        mutation_id:
          type: string
          format: uuid
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
        notes:
          type: string
          maxLength: 4000
        kind:
          $ref: '#/components/schemas/RotationKind'
        unit:
          type: string
          description: The unit of a rotation, or the type of leave.
          maxLength: 200
        id:
          type: string
          format: uuid
      required:
      - end_date
      - kind
      - start_date
    NewThesisItemRequest:
      type: object
      description: An item comes with its first file, so that an interrupted upload
        leaves nothing.
      properties:
        category:
          $ref: '#/components/schemas/ThesisCategory'
        title:
          type: string
          minLength: 1
          maxLength: 200
        mutation_id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - category
      - file
      - title
    NewThesisVersionRequest:
      type: object
      properties:
        mutation_id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/NotificationKind'
          readOnly: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        path:
          type: string
          readOnly: true
          description: The app route to open.
        read:
          type: boolean
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - body
      - created_at
      - id
      - kind
      - path
      - read
      - title
      - updated_at
    NotificationKind:
      enum:
      - account
      - entry_verified
      - entry_returned
      - feedback
      - thesis
      - month_verified
      - appraisal_submitted
      - month_overdue
      - appraisal_due
      - faculty_summary
      - weekly_reminder
      type: string
    'Null':
      type: 'null'
    OverdueMonth:
      type: object
      properties:
        id:
          type: string
          format: uuid
        month:
          type: string
          format: date
      required:
      - id
      - month
    Pace:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/PaceStatus'
        elapsed_percent:
          type: integer
        achieved_percent:
          type: integer
        lagging_items:
          type: array
          items:
            $ref: '#/components/schemas/LaggingItem'
          description: Largest shortfall first.
      required:
      - achieved_percent
      - elapsed_percent
      - lagging_items
      - status
    PaceStatus:
      enum:
      - ahead
      - on_track
      - behind
      type: string
    PaginatedAdminLogEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AdminLogEntry'
        next:
          type:
          - string
          - 'null'
    PaginatedAppraisalList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Appraisal'
        next:
          type:
          - string
          - 'null'
    PaginatedEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Entry'
        next:
          type:
          - string
          - 'null'
    PaginatedFeedbackList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Feedback'
        next:
          type:
          - string
          - 'null'
    PaginatedLogbookExportList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LogbookExport'
        next:
          type:
          - string
          - 'null'
    PaginatedMonthList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Month'
        next:
          type:
          - string
          - 'null'
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type:
          - string
          - 'null'
    PaginatedPersonList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Person'
        next:
          type:
          - string
          - 'null'
    PaginatedReviewItemList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReviewItem'
        next:
          type:
          - string
          - 'null'
    PaginatedThesisItemList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ThesisItem'
        next:
          type:
          - string
          - 'null'
    ParticipationType:
      enum:
      - presented
      - attended
      type: string
    PasswordChangeRequest:
      type: object
      properties:
        current_password:
          type: string
          minLength: 1
          maxLength: 200
        password:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - current_password
      - password
    PasswordResetCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 6
        password:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - code
      - email
      - password
    PatchedAppraisalContentRequest:
      type: object
      description: A draft may lack scores. The status `submitted` needs all five,
        and is final.
      properties:
        mutation_id:
          type: string
          format: uuid
        knowledge:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
        skills:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
        attitude:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
        communication:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
        aetcom_score:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
        remarks:
          type: string
          maxLength: 4000
        status:
          $ref: '#/components/schemas/AppraisalStatus'
    PatchedDrpPostingUpdateRequest:
      type: object
      properties:
        mutation_id:
          type: string
          format: uuid
        revision:
          type: integer
          maximum: 2147483647
          minimum: 1
          description: If the record has another revision, the answer is 409.
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
        notes:
          type: string
          maxLength: 4000
        district:
          type: string
          minLength: 1
          maxLength: 200
        facility:
          type: string
          minLength: 1
          maxLength: 200
        supervisor_name:
          type: string
          maxLength: 200
    PatchedEntryUpdateRequest:
      type: object
      properties:
        mutation_id:
          type: string
          format: uuid
        revision:
          type: integer
          maximum: 2147483647
          minimum: 1
          description: If the record has another revision, the answer is 409.
        type:
          $ref: '#/components/schemas/EntryType'
        activity_date:
          type: string
          format: date
        title:
          type: string
          maxLength: 200
        role:
          oneOf:
          - $ref: '#/components/schemas/EntryRole'
          - $ref: '#/components/schemas/Null'
        competency_id:
          type:
          - string
          - 'null'
          format: uuid
        patient_ref:
          type: string
          maxLength: 200
        notes:
          type: string
          maxLength: 4000
        diagnosis:
          type: string
          maxLength: 200
        supervision_level:
          oneOf:
          - $ref: '#/components/schemas/SupervisionLevel'
          - $ref: '#/components/schemas/Null'
        participation_type:
          oneOf:
          - $ref: '#/components/schemas/ParticipationType'
          - $ref: '#/components/schemas/Null'
        citation:
          type: string
          maxLength: 4000
        audience:
          type: string
          maxLength: 200
        status:
          allOf:
          - $ref: '#/components/schemas/EntryWriteStatus'
          description: '`submitted` also submits the entry. `draft` leaves its status
            unchanged.'
    PatchedModuleItemUpdateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        category:
          $ref: '#/components/schemas/CompetencyCategory'
        required_observed:
          type: integer
          maximum: 9999
          minimum: 0
        required_assisted:
          type: integer
          maximum: 9999
          minimum: 0
        required_performed:
          type: integer
          maximum: 9999
          minimum: 0
        required_sessions:
          type: integer
          maximum: 9999
          minimum: 0
        is_active:
          type: boolean
    PatchedNotificationUpdateRequest:
      type: object
      properties:
        read:
          type: boolean
    PatchedPersonCorrectionRequest:
      type: object
      properties:
        full_name:
          type: string
          minLength: 1
          maxLength: 200
        email:
          type: string
          format: email
          minLength: 1
          description: Can change only until the person sets a password.
          maxLength: 254
        mobile:
          type: string
        designation:
          type: string
          maxLength: 200
        department_id:
          type: string
          format: uuid
        specialty_id:
          type: string
          format: uuid
        batch_year:
          type: integer
          maximum: 2100
          minimum: 2023
        admission_date:
          type: string
          format: date
        course_end_date:
          type: string
          format: date
        registration_no:
          type: string
          minLength: 1
          maxLength: 200
    PatchedRotationUpdateRequest:
      type: object
      properties:
        mutation_id:
          type: string
          format: uuid
        revision:
          type: integer
          maximum: 2147483647
          minimum: 1
          description: If the record has another revision, the answer is 409.
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
        notes:
          type: string
          maxLength: 4000
        kind:
          $ref: '#/components/schemas/RotationKind'
        unit:
          type: string
          description: The unit of a rotation, or the type of leave.
          maxLength: 200
    PatchedThesisItemContentRequest:
      type: object
      properties:
        category:
          $ref: '#/components/schemas/ThesisCategory'
        title:
          type: string
          minLength: 1
          maxLength: 200
    PeopleCounts:
      type: object
      properties:
        total:
          type: integer
        waiting:
          type: integer
        residents:
          type: integer
        faculty:
          type: integer
        without_guide:
          type: integer
        invited:
          type: integer
        admins:
          type: integer
        declined:
          type: integer
        disabled:
          type: integer
      required:
      - admins
      - declined
      - disabled
      - faculty
      - invited
      - residents
      - total
      - waiting
      - without_guide
    Person:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        full_name:
          type: string
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        mobile:
          type: string
          readOnly: true
        role:
          allOf:
          - $ref: '#/components/schemas/UserRole'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/AccountStatus'
          readOnly: true
        designation:
          type: string
          readOnly: true
        department:
          oneOf:
          - $ref: '#/components/schemas/Department'
          - type: 'null'
        course:
          oneOf:
          - $ref: '#/components/schemas/PersonCourse'
          - type: 'null'
        resident_count:
          type: integer
          description: The active residents whom they guide.
        has_password:
          type: boolean
        decline_reason:
          type: string
          readOnly: true
        approved_at:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - approved_at
      - course
      - created_at
      - decline_reason
      - department
      - designation
      - email
      - full_name
      - has_password
      - id
      - mobile
      - resident_count
      - role
      - status
      - updated_at
    PersonCourse:
      type: object
      properties:
        specialty:
          $ref: '#/components/schemas/Specialty'
        batch_year:
          type: integer
          readOnly: true
        admission_date:
          type: string
          format: date
          readOnly: true
        course_end_date:
          type: string
          format: date
          readOnly: true
        registration_no:
          type: string
          readOnly: true
        guide:
          oneOf:
          - $ref: '#/components/schemas/FacultyMember'
          - type: 'null'
        co_guides:
          type: array
          items:
            $ref: '#/components/schemas/FacultyMember'
          readOnly: true
      required:
      - admission_date
      - batch_year
      - co_guides
      - course_end_date
      - guide
      - registration_no
      - specialty
    PostingStatus:
      enum:
      - planned
      - ongoing
      - completed
      type: string
    PrivacyContactRequest:
      type: object
      properties:
        privacy_contact:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - privacy_contact
    ProfileRequest:
      type: object
      description: The required fields depend on the user's role, and on whether the
        account is approved.
      properties:
        full_name:
          type: string
          minLength: 1
          maxLength: 200
        mobile:
          type: string
          minLength: 1
        designation:
          type: string
          minLength: 1
          maxLength: 200
        college_id:
          type: string
          format: uuid
        department_id:
          type: string
          format: uuid
        specialty_id:
          type: string
          format: uuid
        batch_year:
          type: integer
          maximum: 2100
          minimum: 2023
        admission_date:
          type: string
          format: date
        registration_no:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - full_name
    ProgressCount:
      type: object
      properties:
        required:
          type: integer
        achieved:
          type: integer
          description: Verified entries.
        pending:
          type: integer
          description: Submitted entries.
      required:
      - achieved
      - pending
      - required
    ProgressSummary:
      type: object
      description: Totals of a module's active items. Each count is capped at its
        requirement.
      properties:
        required:
          type: integer
        achieved:
          type: integer
          description: Verified entries.
        pending:
          type: integer
          description: Submitted entries.
        percent:
          type: integer
        item_count:
          type: integer
        complete_item_count:
          type: integer
        categories:
          type: array
          items:
            $ref: '#/components/schemas/CategoryProgress'
      required:
      - achieved
      - categories
      - complete_item_count
      - item_count
      - pending
      - percent
      - required
    PushAcknowledgementRequest:
      type: object
      properties:
        notification_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
      required:
      - notification_ids
    Quarter:
      type: object
      properties:
        year:
          type: integer
        number:
          type: integer
        display_name:
          type: string
      required:
      - display_name
      - number
      - year
    QuarterAppraisals:
      type: object
      properties:
        quarter:
          $ref: '#/components/schemas/Quarter'
        options:
          type: array
          items:
            $ref: '#/components/schemas/QuarterOption'
          description: Every begun quarter, latest first.
        results:
          type: array
          items:
            $ref: '#/components/schemas/ResidentQuarter'
      required:
      - options
      - quarter
      - results
    QuarterDetail:
      type: object
      properties:
        clinical_count:
          type: integer
        academic_count:
          type: integer
        teaching_count:
          type: integer
        verified_count:
          type: integer
        mean_score:
          type:
          - number
          - 'null'
          format: double
          description: Of the entries with a score.
        resident_quarter:
          $ref: '#/components/schemas/ResidentQuarter'
        previous_appraisal:
          oneOf:
          - $ref: '#/components/schemas/Appraisal'
          - type: 'null'
          description: The latest submitted appraisal of an earlier quarter.
        missing_weeks:
          type: array
          items:
            $ref: '#/components/schemas/CourseWeek'
          description: Most recent first.
      required:
      - academic_count
      - clinical_count
      - mean_score
      - missing_weeks
      - previous_appraisal
      - resident_quarter
      - teaching_count
      - verified_count
    QuarterOption:
      type: object
      properties:
        quarter:
          $ref: '#/components/schemas/Quarter'
        due_count:
          type: integer
      required:
      - due_count
      - quarter
    QueueMonth:
      type: object
      properties:
        month:
          type: string
          format: date
        entry_count:
          type: integer
      required:
      - entry_count
      - month
    QueueResident:
      type: object
      properties:
        resident_id:
          type: string
          format: uuid
        resident_name:
          type: string
        entry_count:
          type: integer
      required:
      - entry_count
      - resident_id
      - resident_name
    QueueSummary:
      type: object
      properties:
        entry_count:
          type: integer
          description: The entries that match the filters.
        decision_count:
          type: integer
          description: Those of them that the user can verify.
        residents:
          type: array
          items:
            $ref: '#/components/schemas/QueueResident'
        types:
          type: array
          items:
            $ref: '#/components/schemas/QueueType'
        months:
          type: array
          items:
            $ref: '#/components/schemas/QueueMonth'
      required:
      - decision_count
      - entry_count
      - months
      - residents
      - types
    QueueType:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/EntryType'
        entry_count:
          type: integer
      required:
      - entry_count
      - type
    RecordMutationRequest:
      type: object
      properties:
        mutation_id:
          type: string
          format: uuid
        revision:
          type: integer
          maximum: 2147483647
          minimum: 1
          description: If the record has another revision, the answer is 409.
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
      required:
      - refresh
    Registration:
      type: object
      properties:
        registration_id:
          type: string
          format: uuid
      required:
      - registration_id
    RegistrationRequest:
      type: object
      properties:
        registration_id:
          type: string
          format: uuid
      required:
      - registration_id
    Requirement:
      type: object
      properties:
        key:
          $ref: '#/components/schemas/RequirementKey'
        title:
          type: string
        state:
          $ref: '#/components/schemas/RequirementState'
        evidence:
          type: string
        thesis_item_id:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - evidence
      - key
      - state
      - thesis_item_id
      - title
    RequirementKey:
      enum:
      - research_methodology
      - ethics_course
      - bcls
      - acls
      - research_output
      - final_thesis
      - drp_posting
      - drp_certificate
      - monthly_sign_offs
      - appraisals
      - competencies
      type: string
    RequirementState:
      enum:
      - met
      - awaiting_review
      - revise
      - in_progress
      - not_started
      type: string
    ResidentAppraisals:
      type: object
      properties:
        resident:
          $ref: '#/components/schemas/ResidentSummary'
        results:
          type: array
          items:
            $ref: '#/components/schemas/ResidentQuarter'
          description: Latest first.
      required:
      - resident
      - results
    ResidentDashboard:
      type: object
      properties:
        status_counts:
          $ref: '#/components/schemas/EntryStatusCounts'
        day_counts:
          type: object
          additionalProperties:
            type: integer
          description: The current week's entries by `activity_date`, drafts included.
        next_verification_date:
          type:
          - string
          - 'null'
          format: date
        weeks:
          type: array
          items:
            $ref: '#/components/schemas/CourseWeek'
          description: Oldest first.
        progress:
          $ref: '#/components/schemas/ProgressSummary'
      required:
      - day_counts
      - next_verification_date
      - progress
      - status_counts
      - weeks
    ResidentMonthCounts:
      type: object
      properties:
        total_count:
          type: integer
        done_count:
          type: integer
        overdue_count:
          type: integer
        unsigned_count:
          type: integer
          description: Those that need the user's sign-off.
        resident_id:
          type: string
          format: uuid
        resident_name:
          type: string
      required:
      - done_count
      - overdue_count
      - resident_id
      - resident_name
      - total_count
      - unsigned_count
    ResidentMoveRequest:
      type: object
      properties:
        successor_id:
          type: string
          format: uuid
      required:
      - successor_id
    ResidentOverview:
      type: object
      properties:
        clinical_count:
          type: integer
        academic_count:
          type: integer
        teaching_count:
          type: integer
        verified_count:
          type: integer
        mean_score:
          type:
          - number
          - 'null'
          format: double
          description: Of the entries with a score.
        standing:
          $ref: '#/components/schemas/ResidentStanding'
        profile:
          $ref: '#/components/schemas/ResidentProfile'
        weeks:
          type: array
          items:
            $ref: '#/components/schemas/CourseWeek'
          description: Oldest first.
        activity:
          type: array
          items:
            $ref: '#/components/schemas/MonthActivity'
          description: Oldest first.
        verified_month_count:
          type: integer
        submitted_appraisal_count:
          type: integer
        thesis_item_count:
          type: integer
        drp_day_count:
          type: integer
          description: Days of DRP served so far.
      required:
      - academic_count
      - activity
      - clinical_count
      - drp_day_count
      - mean_score
      - profile
      - standing
      - submitted_appraisal_count
      - teaching_count
      - thesis_item_count
      - verified_count
      - verified_month_count
      - weeks
    ResidentProfile:
      type: object
      description: One resident's course. It queries the HOD and co-guides, so it
        does not suit a list.
      properties:
        specialty:
          $ref: '#/components/schemas/Specialty'
        batch_year:
          type: integer
          readOnly: true
        admission_date:
          type: string
          format: date
          readOnly: true
        course_end_date:
          type: string
          format: date
          readOnly: true
        course_year:
          type: integer
          readOnly: true
        registration_no:
          type: string
          readOnly: true
        can_submit:
          type: boolean
          readOnly: true
        guide:
          oneOf:
          - $ref: '#/components/schemas/FacultyMember'
          - type: 'null'
        co_guides:
          type: array
          items:
            $ref: '#/components/schemas/FacultyMember'
          readOnly: true
        hod:
          oneOf:
          - $ref: '#/components/schemas/FacultyMember'
          - type: 'null'
          readOnly: true
      required:
      - admission_date
      - batch_year
      - can_submit
      - co_guides
      - course_end_date
      - course_year
      - guide
      - hod
      - registration_no
      - specialty
    ResidentQuarter:
      type: object
      properties:
        resident:
          $ref: '#/components/schemas/ResidentSummary'
        quarter:
          $ref: '#/components/schemas/Quarter'
        appraisal:
          oneOf:
          - $ref: '#/components/schemas/Appraisal'
          - type: 'null'
          description: Only the HOD receives a draft.
        is_due:
          type: boolean
      required:
      - appraisal
      - is_due
      - quarter
      - resident
    ResidentStanding:
      type: object
      properties:
        resident:
          $ref: '#/components/schemas/ResidentSummary'
        needs_attention:
          type: boolean
        pending_entry_count:
          type: integer
          description: Entries in the user's review queue.
        pending_thesis_count:
          type: integer
        overdue_months:
          type: array
          items:
            $ref: '#/components/schemas/OverdueMonth'
          description: Oldest first.
        due_quarters:
          type: array
          items:
            $ref: '#/components/schemas/Quarter'
          description: Oldest first.
        missing_week_count:
          type: integer
          description: In the whole course, leave included.
        leave_week_count:
          type: integer
        recent_weeks:
          type: array
          items:
            $ref: '#/components/schemas/CourseWeek'
          description: Up to 12, oldest first.
      required:
      - due_quarters
      - leave_week_count
      - missing_week_count
      - needs_attention
      - overdue_months
      - pending_entry_count
      - pending_thesis_count
      - recent_weeks
      - resident
    ResidentSummary:
      type: object
      description: A resident in a list. It takes no query if `user` and `specialty`
        are selected.
      properties:
        id:
          type: string
          format: uuid
        full_name:
          type: string
        status:
          $ref: '#/components/schemas/AccountStatus'
        course_year:
          type: integer
          readOnly: true
        is_enrolled:
          type: boolean
          readOnly: true
      required:
      - course_year
      - full_name
      - id
      - is_enrolled
      - status
    ReviewItem:
      type: object
      properties:
        entry:
          $ref: '#/components/schemas/Entry'
        course_year:
          type: integer
        can_decide:
          type: boolean
          description: False for a co-guide.
        achieved_count:
          type: integer
          description: The resident's verified entries with this entry's competency
            and role.
        required_count:
          type: integer
        return_comment:
          type: string
          description: Why the entry was last returned, if it was.
      required:
      - achieved_count
      - can_decide
      - course_year
      - entry
      - required_count
      - return_comment
    Rotation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        resident_id:
          type: string
          format: uuid
        start_date:
          type: string
          format: date
          readOnly: true
        end_date:
          type: string
          format: date
          readOnly: true
        notes:
          type: string
          readOnly: true
        status:
          $ref: '#/components/schemas/PostingStatus'
        revision:
          type: integer
          readOnly: true
          description: Increases with every change.
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/RotationKind'
          readOnly: true
        unit:
          type: string
          readOnly: true
      required:
      - created_at
      - end_date
      - id
      - kind
      - notes
      - resident_id
      - revision
      - start_date
      - status
      - unit
      - updated_at
    RotationKind:
      enum:
      - rotation
      - leave
      type: string
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - email
      - password
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        mobile:
          type: string
          minLength: 1
        password:
          type: string
          minLength: 1
          maxLength: 200
        role:
          $ref: '#/components/schemas/SignUpRole'
      required:
      - email
      - mobile
      - password
      - role
    SignUpRole:
      enum:
      - resident
      - faculty
      type: string
    Specialty:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        degree:
          type: string
          readOnly: true
        display_name:
          type: string
          readOnly: true
        course_years:
          type: integer
          readOnly: true
      required:
      - course_years
      - degree
      - display_name
      - id
      - name
    SupervisionLevel:
      enum:
      - supervised
      - independent
      type: string
    ThesisAcceptanceRequest:
      type: object
      properties:
        mutation_id:
          type: string
          format: uuid
        score:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
        strengths:
          type: string
          maxLength: 4000
        improvements:
          type: string
          maxLength: 4000
        comment:
          type: string
          maxLength: 4000
        revision:
          type: integer
          maximum: 2147483647
          minimum: 1
          description: The revision that the reviewer saw.
      required:
      - revision
    ThesisCategory:
      enum:
      - synopsis
      - review
      - ethics_clearance
      - paper_presentation
      - poster_presentation
      - publication
      - final_thesis
      - research_methodology_certificate
      - ethics_course_certificate
      - bcls_certificate
      - acls_certificate
      - drp_certificate
      type: string
    ThesisItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        resident_id:
          type: string
          format: uuid
          readOnly: true
        resident_name:
          type: string
          readOnly: true
        category:
          allOf:
          - $ref: '#/components/schemas/ThesisCategory'
          readOnly: true
        title:
          type: string
          readOnly: true
        version:
          type: integer
          readOnly: true
          description: The latest version's number.
        versions:
          type: array
          items:
            $ref: '#/components/schemas/ThesisVersion'
          readOnly: true
          description: Newest first.
        status:
          allOf:
          - $ref: '#/components/schemas/ThesisStatus'
          readOnly: true
        archived:
          type: boolean
          readOnly: true
        revision:
          type: integer
          readOnly: true
          description: Increases with every edit, version and decision.
        decided_at:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
          description: When the latest version was accepted or sent back.
        decided_by_name:
          type: string
          readOnly: true
        decision_comment:
          type: string
          readOnly: true
        uploaded_at:
          type: string
          format: date-time
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - archived
      - category
      - created_at
      - decided_at
      - decided_by_name
      - decision_comment
      - id
      - resident_id
      - resident_name
      - revision
      - status
      - title
      - updated_at
      - uploaded_at
      - version
      - versions
    ThesisItemDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        resident_id:
          type: string
          format: uuid
          readOnly: true
        resident_name:
          type: string
          readOnly: true
        category:
          allOf:
          - $ref: '#/components/schemas/ThesisCategory'
          readOnly: true
        title:
          type: string
          readOnly: true
        version:
          type: integer
          readOnly: true
          description: The latest version's number.
        versions:
          type: array
          items:
            $ref: '#/components/schemas/ThesisVersion'
          readOnly: true
          description: Newest first.
        status:
          allOf:
          - $ref: '#/components/schemas/ThesisStatus'
          readOnly: true
        archived:
          type: boolean
          readOnly: true
        revision:
          type: integer
          readOnly: true
          description: Increases with every edit, version and decision.
        decided_at:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
          description: When the latest version was accepted or sent back.
        decided_by_name:
          type: string
          readOnly: true
        decision_comment:
          type: string
          readOnly: true
        uploaded_at:
          type: string
          format: date-time
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
        can_decide:
          type: boolean
          readOnly: true
      required:
      - archived
      - can_decide
      - category
      - created_at
      - decided_at
      - decided_by_name
      - decision_comment
      - id
      - resident_id
      - resident_name
      - revision
      - status
      - title
      - updated_at
      - uploaded_at
      - version
      - versions
    ThesisRevisionRequest:
      type: object
      properties:
        mutation_id:
          type: string
          format: uuid
        score:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
        strengths:
          type: string
          maxLength: 4000
        improvements:
          type: string
          maxLength: 4000
        comment:
          type: string
          minLength: 1
          maxLength: 4000
        revision:
          type: integer
          maximum: 2147483647
          minimum: 1
          description: The revision that the reviewer saw.
      required:
      - comment
      - revision
    ThesisStatus:
      enum:
      - uploaded
      - under_review
      - accepted
      - revise
      type: string
    ThesisVersion:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: integer
          readOnly: true
        file_name:
          type: string
          readOnly: true
        content_type:
          type: string
          readOnly: true
        size:
          type: integer
          readOnly: true
          description: In bytes.
        created_at:
          type: string
          format: date-time
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - content_type
      - created_at
      - file_name
      - id
      - number
      - size
      - updated_at
    ThreadItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        action:
          description: Null for feedback without a decision.
          oneOf:
          - $ref: '#/components/schemas/EntryAction'
          - $ref: '#/components/schemas/Null'
        actor_name:
          type: string
        actor_role_label:
          type: string
        reason:
          type: string
        feedback:
          oneOf:
          - $ref: '#/components/schemas/Feedback'
          - type: 'null'
        created_at:
          type: string
          format: date-time
      required:
      - action
      - actor_name
      - actor_role_label
      - created_at
      - feedback
      - id
      - reason
    TokenPair:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
        user_id:
          type: string
          format: uuid
      required:
      - access
      - refresh
      - user_id
    UnreadCount:
      type: object
      properties:
        unread_count:
          type: integer
      required:
      - unread_count
    UnreadyResidents:
      type: object
      properties:
        resident_ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - resident_ids
    UnreviewedMonth:
      type: object
      properties:
        id:
          type: string
          format: uuid
        month:
          type: string
          format: date
        resident_name:
          type: string
      required:
      - id
      - month
      - resident_name
    UserRole:
      enum:
      - resident
      - guide
      - hod
      - admin
      type: string
    WeekStatus:
      enum:
      - logged
      - missing
      - on_leave
      - open
      type: string
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
