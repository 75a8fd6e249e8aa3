Feature: Sheets

  Background:
    Given a project with a wall
    And an A3 sheet with a title block
    And the plan "Level 1" placed on it at 1:100

  Scenario: A sheet is shared as a PDF
    When I export the sheet as PDF
    Then a one-page A3 PDF opens in the share sheet

  Scenario: An exported sheet has a thumbnail
    When I export the sheet as PDF
    Then the project browser shows its thumbnail
