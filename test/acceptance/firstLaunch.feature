Feature: First launch

  Scenario: A fresh install has no projects
    Given the app was opened for the first time
    Then the screen shows "No projects yet"
    And it has the buttons "New" and "Open"

  Scenario: A new language applies without a relaunch
    Given the app was opened for the first time
    When I choose the language "Deutsch" in the settings
    And I press "Zurück"
    Then the screen shows "Noch keine Projekte"
    And it has the buttons "Neu" and "Öffnen"
